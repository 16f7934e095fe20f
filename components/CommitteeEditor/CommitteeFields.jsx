import { attends } from '../../common/membership.js';
import { useFormField } from '../../hooks/forms.js';
import { useRoster } from '../../hooks/members.js';
import { useWords } from '../../hooks/words.js';
import { useSeatsApart, useYear } from '../../hooks/years.js';
import {
  Banner,
  Column,
  Columns,
  ListScreen,
  NobodyFound,
  Panel,
  PreparedHint,
  SearchBox,
  SubmitButton,
  Text,
  TextField,
} from '../global/index.js';
import SeatChoice from './SeatChoice.jsx';

/** Goes by the saved seats, so that a row stays where it is when it is ticked. Staff take none. */
function seatedFirst(people, seats) {
  const places = new Map(seats.map(({ memberId }, i) => [memberId, i]));
  const placeOf = ({ id }) => places.get(id) ?? seats.length;
  return people
    .filter(person => attends(person) || places.has(person.id))
    .sort((a, b) => placeOf(a) - placeOf(b));
}

/** The committee's name, over the whole roster to tick its members in. */
function CommitteeFields({ committee, year }) {
  const { t } = useWords();
  const { label } = useYear(year);
  const { query, found = [], search } = useRoster();
  const { value: seats } = useFormField('members', {
    label: t('general.tabs.members'),
    show: useSeatsApart(),
  });

  return (
    <ListScreen
      wide
      cellWidth={330}
      query={query}
      items={seatedFirst(found, committee.members)}
      header={
        <>
          {year ? (
            <Banner icon="calendar-outline" text={label} />
          ) : (
            <PreparedHint from={committee.nextSeatsOn} />
          )}
          <Panel padded>
            <Columns>
              <Column>
                <TextField name="name" label={t('committees.name')} />
              </Column>
              <Column>
                {committee.id && (
                  <TextField
                    name="sortOrder"
                    label={t('committees.order')}
                    hint={t('committees.orderHint')}
                    inputMode="numeric"
                  />
                )}
              </Column>
            </Columns>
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
