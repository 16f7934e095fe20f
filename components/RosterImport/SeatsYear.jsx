import { useWords } from '../../hooks/words.js';
import { useOfficers, useYear } from '../../hooks/years.js';
import { LabelledChoices, Panel, PreparedHint } from '../global/index.js';

const namesSeats = ({ field, example }) =>
  example && ['position', 'committees'].includes(field);

const changesSeats = ({ seats, replaces }) =>
  seats.length > 0 || 'position' in replaces;

/** Whether the file's seats and offices are added to this year's, or are all of a year's. */
function SeatsYear({ preview: { columns, rows }, year, onAdjust }) {
  const { t } = useWords();
  const present = useYear();
  const next = useYear(present.name + 1);
  const { data: officers } = useOfficers();
  const hasChanges = rows.some(changesSeats);
  if (!year && !hasChanges && !columns.some(namesSeats)) return null;

  return (
    <Panel padded>
      <LabelledChoices
        stacked
        label={t('roster.seats.label')}
        hint={t(`roster.seats.${year ? 'replaceHint' : 'addHint'}`)}
        options={[
          { value: undefined, label: t('roster.seats.add') },
          { value: present.name, label: t('roster.seats.present', present) },
          { value: next.name, label: t('roster.seats.next', next) },
        ]}
        value={year}
        onChange={chosen => onAdjust({ year: chosen })}
      />
      {hasChanges && year !== next.name && (
        <PreparedHint from={officers?.nextSeatsOn} />
      )}
    </Panel>
  );
}

export default SeatsYear;
