import { View } from 'react-native';
import { toDay } from '../../common/time.js';
import { useOpenMeeting } from '../../hooks/reports.js';
import { useWords } from '../../hooks/words.js';
import { Tappable, Text } from '../global/index.js';
import BookLine from './BookLine.jsx';

function DateLine({ columns }) {
  const { t, format } = useWords();
  const openMeeting = useOpenMeeting();
  return (
    <BookLine
      dark
      columns={columns}
      place={1}
      name={
        <Text bold color="white" className="px-3">
          {t('makeups.member')}
        </Text>
      }
      rate={
        <Text bold color="white">
          {t('attendance.report.columns.rate')}
        </Text>
      }
    >
      {columns.drawn.map(({ meeting, index, opensMonth }) => (
        <View
          key={meeting.id}
          role="columnheader"
          aria-colindex={index + 2}
          className={`flex-1 border-l ${opensMonth && index > 0 ? 'border-edge' : 'border-transparent'}`}
        >
          <Tappable
            role="button"
            aria-label={`${format.day(meeting.startsAt)} ${format.eventName(meeting)}`}
            onPress={() => openMeeting(meeting)}
            className="grow items-center justify-center py-1.5 active:opacity-60 web:hover:bg-slate"
          >
            <Text size="tab" color={opensMonth ? 'amber' : 'mist'}>
              {format.shortMonth(meeting.startsAt)}
            </Text>
            <Text bold color="white">
              {toDay(meeting.startsAt).getDate()}
            </Text>
          </Tappable>
        </View>
      ))}
    </BookLine>
  );
}

export default DateLine;
