import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';
import BookLine from './BookLine.jsx';

/** The club's rate after make-ups, at each meeting and over them all. */
function ClubLine({ columns, place, clubRate }) {
  const { t, format } = useWords();
  const rate = (
    <Text bold color="amber">
      {format.rate(clubRate)}
    </Text>
  );

  return (
    <BookLine
      dark
      columns={columns}
      place={place}
      name={
        <View className="px-3 py-1">
          <Text bold color="white">
            {t('attendance.book.club')}
          </Text>
          {columns.sizes.rate === 0 && rate}
        </View>
      }
      rate={rate}
    >
      {columns.drawn.map(({ meeting, index, name, opensMonth }) => (
        <View
          key={meeting.id}
          accessible
          role="cell"
          aria-colindex={index + 2}
          aria-label={t('attendance.book.mark', {
            name: t('attendance.book.club'),
            meeting: name,
            mark: format.rate(meeting.rate),
          })}
          className={`flex-1 items-center justify-center border-l ${opensMonth && index > 0 ? 'border-edge' : 'border-transparent'}`}
        >
          <Text size="caption" bold color="white">
            {format.rate(meeting.rate).replace('%', '')}
          </Text>
        </View>
      ))}
    </BookLine>
  );
}

export default ClubLine;
