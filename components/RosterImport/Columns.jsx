import { useState } from 'react';
import { View } from 'react-native';
import { columnKey } from '../../common/importProblems.js';
import { rosterFields } from '../../common/schemas/spreadsheets.js';
import { useWords } from '../../hooks/words.js';
import { Choices, Panel, Pill, Row, Dialog, Toggle } from '../global/index.js';

/** Which column became what. Address books export dozens of empty ones, which are left out. */
function Columns({ columns, keepColumns, onAdjust, onAnswer }) {
  const { t } = useWords();
  const [open, setOpen] = useState(null);
  const labelOf = field => t(`roster.fields.${field}`);
  const question = open && t('roster.columnQuestion', { heading: open.title });
  const shown = columns
    .map((column, index) => ({
      ...column,
      index,
      title: column.heading || t('roster.column', { number: index + 1 }),
      isUsed: column.field !== 'ignored',
    }))
    .filter(({ example, isUsed }) => example || isUsed);
  if (shown.length === 0) return null;

  const assign = chosen => {
    onAnswer({ [columnKey(open.index)]: chosen });
    setOpen(null);
  };

  return (
    <Panel icon="grid-outline" title={t('roster.columns')}>
      {shown.some(({ isUsed, keptAs }) => !isUsed || keptAs) && (
        <View className="border-b border-page px-4 py-2">
          <Toggle
            label={t('roster.keepColumns')}
            hint={t('roster.keepColumnsHint')}
            value={keepColumns}
            onChange={keep => onAdjust({ keepColumns: keep })}
          />
        </View>
      )}
      {shown.map(column => (
        <Row
          key={column.index}
          title={column.title}
          subtitle={column.example}
          badge={
            <Pill
              label={labelOf(column.field)}
              tone={column.isUsed ? 'good' : 'neutral'}
            />
          }
          onPress={() => setOpen(column)}
        />
      ))}
      {open && (
        <Dialog title={question} onClose={() => setOpen(null)}>
          <Choices
            label={question}
            options={rosterFields.map(value => ({
              value,
              label: labelOf(value),
            }))}
            value={open.field}
            onChange={assign}
          />
        </Dialog>
      )}
    </Panel>
  );
}

export default Columns;
