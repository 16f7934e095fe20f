import { View } from 'react-native';
import { useDistinctName } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import { placeOfMakeup } from '../../utils/makeups.js';
import { Pill, Text } from '../global/index.js';
import LinkedText from '../global/LinkedText.jsx';
import Outcome from './Outcome.jsx';

const looks = {
  pending: { tone: 'waiting', icon: 'time-outline' },
  approved: { tone: 'good', icon: 'checkmark' },
  rejected: { tone: 'bad', icon: 'close' },
};

/** A make-up and what became of it. `named` leads with the member; children are its buttons. */
function MakeupRow({ makeup, named, children }) {
  const { t, format } = useWords();
  const { date, meetingType, note, status, sourceEvent } = makeup;
  const place = placeOfMakeup(format, makeup);
  const kind = sourceEvent ? t('counting.ownEvent') : meetingType;
  const name = useDistinctName({
    id: makeup.memberId,
    name: makeup.memberName,
  });
  const { tone, icon } = looks[status];

  return (
    <View className="gap-2 border-b border-line bg-white p-4">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text size="lead" bold className="shrink grow basis-label">
          {named ? name : place}
        </Text>
        <Pill tone={tone} icon={icon} label={t(`makeups.status.${status}`)} />
      </View>
      <View>
        {named && <Text>{place}</Text>}
        <Text color="muted">
          {[format.fullDay(date), kind].filter(Boolean).join(' · ')}
        </Text>
        {note && <LinkedText color="muted" text={note} />}
      </View>
      <Outcome makeup={makeup} />
      {children}
    </View>
  );
}

export default MakeupRow;
