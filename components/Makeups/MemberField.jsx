import { useFormField } from '../../hooks/forms.js';
import { useMembers } from '../../hooks/members.js';
import { useNameSearch } from '../../hooks/search.js';
import { useWords } from '../../hooks/words.js';
import { Choices, Field, Loaded, Panel, SearchBox } from '../global/index.js';

const OFFERED = 6;

/** Whose make-up it is: the first few who match a search, and whoever is chosen. */
function MemberField() {
  const { t } = useWords();
  const { value, setValue, error } = useFormField('memberId');
  const query = useMembers();
  const [found = [], search] = useNameSearch(query.data);
  const offered = found.slice(0, OFFERED);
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
          {members => (
            <Choices
              label={label}
              options={members
                .filter(one => one.id === value || offered.includes(one))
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
