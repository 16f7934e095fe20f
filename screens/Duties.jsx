import { shiftDate } from '../common/time.js';
import { BulletinPanel } from '../components/Bulletin/index.js';
import { OwnCommittee, Reports } from '../components/Duties/index.js';
import {
  Column,
  Columns,
  Loaded,
  Screen,
  Unloaded,
} from '../components/global/index.js';
import { useCan } from '../hooks/account.js';
import { useToday } from '../hooks/clubTime.js';
import { useCommittees } from '../hooks/committees.js';
import { useEvents } from '../hooks/events.js';
import { useChairOf } from '../hooks/rights.js';
import { isMissing } from '../utils/failures.js';

const DAYS_AHEAD = 92;

/** In place of Admin, for those who have a part of its work. */
function Duties() {
  const today = useToday();
  const chairOf = useChairOf();
  const readsReports = useCan('reports.read');
  const committees = useCommittees();
  const query = useEvents({ from: today, to: shiftDate(today, DAYS_AHEAD) });
  const events = (query.data ?? []).filter(
    ({ status }) => status !== 'cancelled',
  );

  return (
    <Screen wide={readsReports} query={query}>
      {isMissing(query) && <Unloaded query={query} />}
      <Columns>
        <Column>
          {chairOf.length > 0 && (
            <Loaded query={committees}>
              {all =>
                all
                  .filter(({ id }) => chairOf.includes(id))
                  .map(committee => (
                    <OwnCommittee
                      key={committee.id}
                      committee={committee}
                      events={events}
                    />
                  ))
              }
            </Loaded>
          )}
          <BulletinPanel />
        </Column>
        <Column>{readsReports && <Reports events={events} />}</Column>
      </Columns>
    </Screen>
  );
}

export default Duties;
