import { View } from 'react-native';
import { printPaths } from '../../api/prints.js';
import { useHasPassed } from '../../hooks/clubTime.js';
import { useWords } from '../../hooks/words.js';
import { Panel, PrintButton, Row, Text } from '../global/index.js';
import CallButton from './CallButton.jsx';
import SearchableRows from './SearchableRows.jsx';

/** Who must be phoned or sent paper. One who has replied stays, since a change would miss them too. */
function Unreached({ event: { id, endsAt, status, tally } }) {
  const { t } = useWords();
  const over = useHasPassed(endsAt);
  if (over || tally.unreached.length === 0) return null;
  const invites = status === 'scheduled';

  return (
    <Panel icon="alert-circle-outline" title={t('tally.unreached')}>
      <View className="gap-2.5 px-4 pt-3">
        <Text color="muted">{t('tally.unreachedHint')}</Text>
        {invites && (
          <PrintButton
            path={printPaths.invitations(id)}
            label={t('paper.invitation.print', {
              count: tally.unreached.length,
            })}
          />
        )}
      </View>
      <SearchableRows entries={tally.unreached}>
        {({ memberId, name, phone, reason }) => (
          <Row
            key={memberId}
            title={name}
            subtitle={phone ?? t('tally.noPhone')}
            action={
              <View className="flex-row">
                {invites && (
                  <PrintButton
                    iconOnly
                    path={printPaths.invitations(id, memberId)}
                    label={t('paper.invitation.printFor', { name })}
                  />
                )}
                {phone && <CallButton name={name} phone={phone} />}
              </View>
            }
          >
            <Text color="absentDeep">{t(`tally.reason.${reason}`)}</Text>
          </Row>
        )}
      </SearchableRows>
    </Panel>
  );
}

export default Unreached;
