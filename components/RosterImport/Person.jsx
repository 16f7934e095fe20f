import { useWords } from '../../hooks/words.js';
import { Row, Text } from '../global/index.js';

/** Someone in the file, with only what the import would write. */
function Person({ row }) {
  const { name, lines, replaces, committees, notes } = row;
  const { t, format } = useWords();
  const listed = items => items.join(t('members.nameSeparator'));

  function describe(field, before) {
    const show = field === 'joinedOn' ? format.date : String;
    return t(before ? 'roster.change' : 'roster.fact', {
      field: t(`roster.fields.${field}`),
      before: before && show(before),
      value: show(row[field]),
    });
  }

  return (
    <Row title={name} subtitle={t('imports.line', { line: listed(lines) })}>
      {Object.entries(replaces).map(([field, before]) => (
        <Text key={field}>{describe(field, before)}</Text>
      ))}
      {committees.length > 0 && (
        <Text>{t('roster.joins', { names: listed(committees) })}</Text>
      )}
      {notes.map(note => (
        <Text
          key={note}
          color="waitingDeep"
          className="mt-1.5 rounded-control bg-waitingSoft px-3 py-1.5"
        >
          {t(`roster.notes.${note}`)}
        </Text>
      ))}
    </Row>
  );
}

export default Person;
