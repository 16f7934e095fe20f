import { useWords } from '../../hooks/words.js';
import { FirstFew, Panel, Row } from '../global/index.js';

/** Records that differ from the book: those that it has `replaced`, or those that are `kept`. */
function Differences({ which, records, all = records.length }) {
  const { t, format } = useWords();
  if (all === 0) return null;
  return (
    <Panel icon="swap-horizontal-outline" title={t(`book.${which}`)}>
      {all > records.length && (
        <Row title={t('book.moreReplaced', { listed: records.length, all })} />
      )}
      <FirstFew items={records}>
        {({ eventId, memberId, name, date, before, after }) => (
          <Row
            key={eventId + memberId}
            title={name}
            subtitle={t(`book.${which}Record`, {
              day: format.fullDay(date),
              before: t(`book.meanings.${before}`),
              after: t(`book.meanings.${after}`),
            })}
          />
        )}
      </FirstFew>
    </Panel>
  );
}

export default Differences;
