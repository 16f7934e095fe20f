import { undatedNote } from '../../common/reports/month.js';
import { useCan } from '../../hooks/account.js';
import { useToldApart } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import { UndatedLeavers } from '../Admin/index.js';
import { Banner, Panel } from '../global/index.js';

/** Those whose missing leaving date leaves the month's numbers in doubt. */
function Undated({ people }) {
  const note = undatedNote(useWords(), useToldApart(people));
  const canDate = useCan('members.manage');
  if (!note) return null;
  return (
    <Banner text={note}>
      {canDate && (
        <Panel>
          <UndatedLeavers people={people} />
        </Panel>
      )}
    </Banner>
  );
}

export default Undated;
