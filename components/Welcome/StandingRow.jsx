import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { takesMail } from '../../common/welcome.js';
import { useWelcomeMember } from '../../hooks/movingIn.js';
import { useWords } from '../../hooks/words.js';
import { Button, Pill, Row, Text } from '../global/index.js';

const tones = {
  signedIn: 'good',
  byMail: 'good',
  unheard: 'waiting',
  noAddress: 'neutral',
};

function describeWelcome({ t, format }, { standing, welcomedAt, onItsWay }) {
  if (onItsWay) return t('welcome.onItsWay');
  if (welcomedAt)
    return t('welcome.sentAt', { time: format.dayTime(welcomedAt) });
  return ['unheard', 'byMail'].includes(standing) && t('welcome.notSent');
}

/** It opens the member's page, where they can be phoned or their address put right. */
function StandingRow({ person }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { offer, busy } = useWelcomeMember(person);
  const { memberId: id, name, email, phone, standing, mailProblem } = person;
  const welcome = describeWelcome(words, person);
  return (
    <Row
      title={name}
      subtitle={email ?? phone}
      action={
        takesMail(person) && (
          <Button
            small
            look="outline"
            label={t('welcome.sendOne')}
            aria-label={t('welcome.toOne', { name })}
            busy={busy}
            disabled={person.onItsWay}
            onPress={offer}
          />
        )
      }
      onPress={() => navigation.navigate('MemberDetail', { id })}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
        <Pill
          tone={tones[standing]}
          label={t(`welcome.standing.${standing}`)}
        />
        {welcome && (
          <Text size="caption" color="muted">
            {welcome}
          </Text>
        )}
      </View>
      {mailProblem && mailProblem !== standing && (
        <Text color="absentDeep">{t(`tally.reason.${mailProblem}`)}</Text>
      )}
    </Row>
  );
}

export default StandingRow;
