import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { describeRow } from '../../utils/rosterPreview.js';
import { Row, Text } from '../global/index.js';
import { LeaveOutButton } from '../Import/index.js';

/** Someone in the file, with only what the import would write. */
function Person({ row, onAnswer }) {
  const { name, lines, notes } = row;
  const words = useWords();
  const { t } = words;
  const facts = describeRow(words, row);

  return (
    <Row
      title={name}
      subtitle={t('imports.line', {
        line: lines.join(t('members.nameSeparator')),
      })}
    >
      {facts.length > 0 && <Text>{facts.join('\n')}</Text>}
      {notes.map(note => (
        <Text
          key={note}
          color="waitingDeep"
          className="mt-1.5 rounded-control bg-waitingSoft px-3 py-1.5"
        >
          {t(`roster.notes.${note}`)}
        </Text>
      ))}
      <View className="mt-2 items-start">
        <LeaveOutButton lines={lines} onAnswer={onAnswer} />
      </View>
    </Row>
  );
}

export default Person;
