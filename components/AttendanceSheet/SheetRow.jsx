import { View } from 'react-native';
import { useTickActions, useTicks } from '../../hooks/sheet.js';
import { useWords } from '../../hooks/words.js';
import { Checkable, Icon, ResultPill, Text } from '../global/index.js';
import RowOptions from './RowOptions.jsx';

/** Listens to its own tick alone, so a tap draws this row and no other. */
function SheetRow({ eventId, row }) {
  const { t } = useWords();
  const { tick } = useTickActions(eventId);
  const unsaved = useTicks(eventId, ticks => ticks[row.memberId]);
  const { name, answer, onLeave, result, exempt } = { ...row, ...unsaved };
  const present = result === 'present';
  const away = onLeave || row.result === 'excused' ? 'excused' : 'absent';
  const notes = [
    t(`attendance.sheet.reply.${answer ?? 'none'}`),
    onLeave && t('leaves.onLeave'),
    exempt && t('attendance.exempt'),
    row.honorary && t('members.kind.honorary'),
  ];

  return (
    <View className="flex-row items-center border-b border-page bg-white pr-1">
      <Checkable
        checked={present}
        onPress={() =>
          tick(row.memberId, { result: present ? away : 'present' })
        }
        className="min-h-16 flex-1 flex-row items-center gap-2.5 py-2.5 pl-3 active:opacity-60"
      >
        <Icon
          name={present ? 'checkbox' : 'square-outline'}
          color={present ? 'attend' : 'edge'}
          size={32}
        />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="shrink grow basis-[6.5rem]">
            <Text bold>{name}</Text>
            <Text size="caption" color="muted">
              {notes.filter(Boolean).join(' · ')}
            </Text>
          </View>
          <ResultPill result={result} />
        </View>
      </Checkable>
      <RowOptions
        name={name}
        result={result}
        exempt={exempt}
        onChoose={choice => tick(row.memberId, choice)}
      />
    </View>
  );
}

export default SheetRow;
