import { memo } from 'react';
import { View } from 'react-native';
import { useRoomy } from '../../hooks/layout.js';
import { useWords } from '../../hooks/words.js';
import { Checkable, Icon, ResultPill, Text } from '../global/index.js';
import RowOptions from './RowOptions.jsx';

const colors = { present: 'attend', absent: 'absent', excused: 'ink' };

/** Where rows stand side by side they are smaller, so that most of a club is in view. */
function SheetRow({ row, change, disabled, onChange }) {
  const { t, format } = useWords();
  const { name, answer, arrivedAt, onLeave, result, exempt } = {
    ...row,
    ...change,
  };
  const inGrid = useRoomy();
  const present = result === 'present';
  const usuallyAway = onLeave ? 'excused' : 'absent';
  const away = row.result === 'present' ? usuallyAway : row.result;
  const notes = [
    arrivedAt
      ? t('attendance.sheet.arrivedAt', { time: format.time(arrivedAt) })
      : t(`attendance.sheet.reply.${answer ?? 'none'}`),
    onLeave && t('leaves.onLeave'),
    exempt && t('attendance.exempt'),
    row.honorary && t('members.kind.honorary'),
  ];

  return (
    <View
      className={`grow flex-row items-center border-b border-page bg-white ${inGrid ? '' : 'pr-1'}`}
    >
      <Checkable
        checked={present}
        disabled={disabled}
        onPress={() => onChange([row], { result: present ? away : 'present' })}
        className={`flex-1 flex-row items-center active:opacity-60 ${inGrid ? 'min-h-12 gap-1.5 self-stretch rounded-control pl-2' : 'min-h-16 gap-2.5 py-2.5 pl-3'}`}
      >
        <Icon
          name={present ? 'checkbox' : 'square-outline'}
          color={present ? 'attend' : 'edge'}
          size={inGrid ? 26 : 32}
        />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="shrink grow basis-[6.5rem]">
            <Text bold>{name}</Text>
            <Text size={inGrid ? 'tab' : 'caption'} color="muted">
              {inGrid && (
                <Text size="tab" bold color={colors[result]}>
                  {`${t(`attendance.result.${result}`)} · `}
                </Text>
              )}
              {notes.filter(Boolean).join(' · ')}
            </Text>
          </View>
          {!inGrid && <ResultPill result={result} />}
        </View>
      </Checkable>
      <RowOptions
        name={name}
        exempt={exempt}
        disabled={disabled}
        onChoose={choice => onChange([row], choice)}
      />
    </View>
  );
}

// A tap draws its own row, and no other.
export default memo(SheetRow);
