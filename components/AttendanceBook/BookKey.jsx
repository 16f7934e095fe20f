import { View } from 'react-native';
import { markSigns } from '../../common/marks.js';
import { useCan } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';
import { looks } from './looks.js';

/** What the signs mean, and what the figures leave out. */
function BookKey({ book }) {
  const { t } = useWords();
  const corrects = useCan('attendance.record');
  const marks = [
    ...Object.keys(markSigns),
    ...(book?.meetingsUnclosed ? ['unclosed'] : []),
  ];

  return (
    <View className="shrink grow-[4] basis-[24rem]">
      <View className="flex-row flex-wrap gap-x-3">
        {marks.map(mark => (
          <Text key={mark} size="caption" color="muted">
            <Text size="caption" bold>
              {looks[mark].sign}
            </Text>
            {` ${t(looks[mark].key)}`}
          </Text>
        ))}
        {corrects && (
          <Text size="caption" color="muted">
            {t('attendance.book.hint')}
          </Text>
        )}
      </View>
      {book?.meetingsUnseen > 0 && (
        <Text size="caption" color="waitingDeep">
          {t('attendance.report.unseen', { count: book.meetingsUnseen })}
        </Text>
      )}
    </View>
  );
}

export default BookKey;
