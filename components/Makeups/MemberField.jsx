import { useMemo } from 'react';
import { everAttended } from '../../common/membership.js';
import { useFormField } from '../../hooks/forms.js';
import { useMembers } from '../../hooks/members.js';
import { useToldApart } from '../../hooks/namesakes.js';
import { useNameSearch } from '../../hooks/search.js';
import { useWords } from '../../hooks/words.js';
import { Choices, Field, Loaded, Panel, SearchBox } from '../global/index.js';

const OFFERED = 6;

/** Whose make-up it is: the first few who match a search, and whoever is chosen. */
function MemberField() {
  const { t } = useWords();
  const { value, setValue, error } = useFormField('memberId');
  const query = useMembers();
  const members = useToldApart(
    useMemo(() => query.data?.filter(everAttended), [query.data]),
  );
  const [found = [], search] = useNameSearch(members);
  const offered = [value, ...found.slice(0, OFFERED).map(({ id }) => id)];
  const label = t('makeups.member');

  return (
    <Panel padded>
      <Field
        label={label}
        error={error}
        hint={found.length > OFFERED && t('makeups.searchForOthers')}
      >
        <SearchBox onSearch={search} />
        <Loaded query={query}>
          {() => (
            <Choices
              label={label}
              options={members
                .filter(({ id }) => offered.includes(id))
                .map(({ id, name }) => ({ value: id, label: name }))}
              value={value}
              onChange={setValue}
            />
          )}
        </Loaded>
      </Field>
    </Panel>
  );
}

export default MemberField;
