import { memo } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Tappable, Text } from '../global/index.js';
import BookLine from './BookLine.jsx';
import { looks, markOf } from './looks.js';
import MarkCell from './MarkCell.jsx';

function MemberLine({ member, place, columns, onOpenMember, onOpenMark }) {
  const { t, format } = useWords();
  const { memberId, name, exception } = member;
  const rate = format.rate(member.rate);
  const caption = [
    columns.sizes.rate === 0 && rate,
    exception && t(`attendance.report.columns.${exception}`),
  ].filter(Boolean);

  return (
    <BookLine
      columns={columns}
      place={place}
      name={
        <Tappable
          role="button"
          onPress={() => onOpenMember(memberId)}
          className="grow justify-center py-0.5 pl-3 pr-0.5 active:opacity-60 web:hover:bg-page"
        >
          <Text bold>{name}</Text>
          {caption.length > 0 && (
            <View className="flex-row flex-wrap gap-x-1.5">
              {caption.map(part => (
                <Text key={part} size="caption" color="muted">
                  {part}
                </Text>
              ))}
            </View>
          )}
        </Tappable>
      }
      rate={<Text bold>{rate}</Text>}
    >
      {columns.drawn.map(column => {
        const mark = markOf(member, column.meeting, column.index);
        return (
          <MarkCell
            key={column.meeting.id}
            memberId={memberId}
            column={column}
            mark={mark}
            label={t('attendance.book.mark', {
              name,
              meeting: column.name,
              mark: t(looks[mark].key),
            })}
            onOpen={onOpenMark}
          />
        );
      })}
    </BookLine>
  );
}

export default memo(MemberLine);
