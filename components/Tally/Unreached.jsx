import { useHasPassed } from '../../hooks/clubTime.js';
import { useWords } from '../../hooks/words.js';
import { Panel, Row, Text } from '../global/index.js';
import CallButton from './CallButton.jsx';
import SearchableRows from './SearchableRows.jsx';

/** Who must be phoned. One who has replied stays, since a change would miss them too. */
function Unreached({ event: { endsAt, tally } }) {
  const { t } = useWords();
  const over = useHasPassed(endsAt);
  if (over || tally.unreached.length === 0) return null;

  return (
    <Panel icon="alert-circle-outline" title={t('tally.unreached')}>
      <Text color="muted" className="px-4 pt-3">
        {t('tally.unreachedHint')}
      </Text>
      <SearchableRows entries={tally.unreached}>
        {({ memberId, name, phone, reason }) => (
          <Row
            key={memberId}
            title={name}
            subtitle={phone ?? t('tally.noPhone')}
            action={phone && <CallButton name={name} phone={phone} />}
          >
            <Text color="absentDeep">{t(`tally.reason.${reason}`)}</Text>
          </Row>
        )}
      </SearchableRows>
    </Panel>
  );
}

export default Unreached;
