import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { marks } from '../../common/schemas/polls.js';
import { useConfirm } from '../../hooks/dialog.js';
import { useFixPoll } from '../../hooks/polls.js';
import { useWords } from '../../hooks/words.js';
import { markSigns } from '../../utils/polls.js';
import { Button } from '../global/index.js';
import { NameList } from '../Members/index.js';

/** What the secretariat can do with a date: see who marked it, and fix it. */
function CandidateTools({ poll, candidate }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const fix = useFixPoll(poll.id);
  const [showsNames, setShowsNames] = useState(false);

  async function fixDate() {
    const sure = await confirm({
      title: t('polls.fixQuestion', {
        time: format.dayTime(candidate.startsAt),
      }),
      message: t('polls.fixMessage'),
      action: t('polls.fix'),
      look: 'solid',
    });
    if (!sure) return;
    fix.mutate(candidate.id, {
      onSuccess: ({ eventId }) =>
        navigation.navigate('EditEvent', { id: eventId }),
    });
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {candidate.marks?.length > 0 && (
          <Button
            look="plain"
            icon={showsNames ? 'chevron-up' : 'chevron-down'}
            label={t('polls.names')}
            aria-expanded={showsNames}
            onPress={() => setShowsNames(!showsNames)}
            className="shrink grow basis-half"
          />
        )}
        {poll.status !== 'fixed' && (
          <Button
            look="outline"
            label={t('polls.fix')}
            busy={fix.isPending}
            onPress={() => fixDate()}
            className="shrink grow basis-half"
          />
        )}
      </View>
      {showsNames &&
        marks.map(mark => (
          <NameList
            key={mark}
            label={`${markSigns[mark]} ${t(`polls.mark.${mark}`)}`}
            members={candidate.marks.filter(given => given.mark === mark)}
          />
        ))}
    </>
  );
}

export default CandidateTools;
