import { useFormField } from '../../hooks/forms.js';
import { useRoster } from '../../hooks/members.js';
import { useWords } from '../../hooks/words.js';
import {
  ListScreen,
  NobodyFound,
  Panel,
  SearchBox,
  SubmitButton,
  Text,
  TextField,
} from '../global/index.js';
import SeatChoice from './SeatChoice.jsx';

/** Goes by the saved seats, so that a row stays where it is when it is ticked. */
function seatedFirst(people, seats) {
  const places = new Map(seats.map(({ memberId }, i) => [memberId, i]));
  const placeOf = ({ id }) => places.get(id) ?? seats.length;
  return [...people].sort((a, b) => placeOf(a) - placeOf(b));
}

const roleIn = (seats, id) => seats.find(seat => seat.memberId === id)?.role;

/** The committee's name, over the whole roster to tick its members in. */
function CommitteeFields({ committee }) {
  const { t } = useWords();
  const { query, found = [], search } = useRoster();
  const { value: seats } = useFormField('members', {
    label: t('general.tabs.members'),
    show: (these, others) =>
      query.data
        ?.filter(({ id }) => roleIn(these, id) !== roleIn(others, id))
        .map(({ id, name }) => {
          const role = roleIn(these, id);
          const value = t(role ? `committees.role.${role}` : 'forms.removed');
          return t('forms.item', { name, value });
        }),
  });

  return (
    <ListScreen
      query={query}
      items={seatedFirst(found, committee.members)}
      header={
        <>
          <Panel padded>
            <TextField name="name" label={t('committees.name')} />
            {committee.id && (
              <TextField
                name="sortOrder"
                label={t('committees.order')}
                hint={t('committees.orderHint')}
                inputMode="numeric"
              />
            )}
          </Panel>
          <Text role="heading" aria-level={2} bold className="px-1">
            {t('committees.tick', { count: seats.length })}
          </Text>
          <SearchBox onSearch={search} />
        </>
      }
      empty={<NobodyFound />}
      renderItem={member => <SeatChoice member={member} />}
      footer={<SubmitButton />}
    />
  );
}

export default CommitteeFields;
