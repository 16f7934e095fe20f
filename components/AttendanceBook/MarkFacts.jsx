import { View } from 'react-native';
import { markSigns } from '../../common/marks.js';
import { dateOf } from '../../common/time.js';
import { useMemberHistory } from '../../hooks/attendance.js';
import { useWords } from '../../hooks/words.js';
import { placeOfMakeup } from '../../utils/makeups.js';
import { Pill, ResultPill, Text } from '../global/index.js';
import { looks } from './looks.js';

function Visit({ memberId, meeting }) {
  const { t, format } = useWords();
  const day = dateOf(meeting.startsAt);
  const { data } = useMemberHistory(memberId, { from: day, to: day });
  const makeup = data?.meetings.find(({ id }) => id === meeting.id)?.makeup;
  return (
    <Text className="min-h-6">
      {makeup &&
        (makeup.fromBook
          ? t('book.makeupPlace')
          : t('attendance.madeUpAt', {
              club: placeOfMakeup(format, makeup),
              day: format.day(makeup.date),
            }))}
    </Text>
  );
}

/** What a mark stands for and, for a make-up, where it was made. */
function MarkFacts({ memberId, meeting, mark }) {
  const { t } = useWords();
  return (
    <View className="items-start gap-2">
      {markSigns[mark] ? (
        <ResultPill result={mark} />
      ) : (
        <Pill label={t(looks[mark].key)} />
      )}
      {mark === 'madeUp' && <Visit memberId={memberId} meeting={meeting} />}
    </View>
  );
}

export default MarkFacts;
