import { useEffect, useEffectEvent, useMemo } from 'react';
import { everAttended } from '../../common/membership.js';
import { useFormField } from '../../hooks/forms.js';
import { useWide } from '../../hooks/layout.js';
import { useMembers } from '../../hooks/members.js';
import { useToldApart } from '../../hooks/namesakes.js';
import { useNameSearch } from '../../hooks/search.js';
import { useWords } from '../../hooks/words.js';
import { Choices, Field, Loaded, Panel, SearchBox } from '../global/index.js';

const OFFERED = { onPhone: 12, atDesk: 24 };

/**
 * Whose make-up it is. Of a long roster it offers the `absentIds` until there is a search,
 * and a search that leaves one person chooses them.
 */
function MemberField({ absentIds }) {
  const { t } = useWords();
  const { value, setValue, error, locked } = useFormField('memberId');
  const wide = useWide();
  const most = wide ? OFFERED.atDesk : OFFERED.onPhone;
  const query = useMembers();
  const members = useToldApart(
    useMemo(() => query.data?.filter(everAttended), [query.data]),
  );
  const [found = [], search] = useNameSearch(members);
  const foundIds = found.map(({ id }) => id);
  const isSearched = found.length < members?.length;
  const areTooMany = found.length > most;
  const guesses = areTooMany && !isSearched && absentIds.length > 0;
  const offered = [value, ...(guesses ? absentIds : foundIds).slice(0, most)];
  const label = t('makeups.member');

  const onlyId = isSearched && found.length === 1 && foundIds[0];
  const choose = useEffectEvent(setValue);
  useEffect(() => {
    if (onlyId) choose(onlyId);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is no dependency.
  }, [onlyId]);

  return (
    <Panel padded>
      <Field
        label={label}
        error={error}
        hint={
          areTooMany &&
          t(
            guesses
              ? 'attendance.card.absentLately'
              : 'makeups.searchForOthers',
          )
        }
      >
        <SearchBox autoFocus={wide} onSearch={search} />
        <Loaded query={query}>
          {() => (
            <Choices
              label={label}
              options={members
                .filter(({ id }) => offered.includes(id))
                .map(({ id, name }) => ({ value: id, label: name }))}
              value={value}
              disabled={locked}
              onChange={setValue}
            />
          )}
        </Loaded>
      </Field>
    </Panel>
  );
}

export default MemberField;
