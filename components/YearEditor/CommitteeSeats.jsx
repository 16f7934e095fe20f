import { useState } from 'react';
import { attends } from '../../common/membership.js';
import { committeeRoles } from '../../common/schemas/committees.js';
import { useCommittees } from '../../hooks/committees.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { useSeatsApart } from '../../hooks/years.js';
import { asEdited, seatsOf } from '../../utils/seats.js';
import { Column, Columns, NameList, Panel } from '../global/index.js';
import ChooseHolders from './ChooseHolders.jsx';
import RoleRow from './RoleRow.jsx';

const idsOn = committees =>
  new Set(
    committees.flatMap(({ members }) =>
      members.map(({ memberId }) => memberId),
    ),
  );

/** Each committee's seats, and the members who are left without one. */
function CommitteeSeats({ people, committees }) {
  const { t } = useWords();
  const apart = useSeatsApart();
  const { value, setValue } = useFormField('committees', {
    label: t('members.committees'),
    show: (these, others) =>
      committees.flatMap(({ id, name: committee }) => {
        const seats = apart(
          seatsOf(these, id) ?? [],
          seatsOf(others, id) ?? [],
        ).join(t('forms.separator'));
        return seats ? t('years.seatsOn', { committee, seats }) : [];
      }),
  });
  const { data: current = [] } = useCommittees();
  const [open, setOpen] = useState(null);

  const edited = asEdited(committees, value);
  const opened = edited.find(({ id }) => id === open?.id);
  const seated = idsOn(edited);
  const unseated = people.filter(
    ({ id, kind }) => kind === 'member' && !seated.has(id),
  );

  return (
    <>
      <Columns>
        {edited.map(({ id, name, members }) => (
          <Column key={id}>
            <Panel icon="git-network-outline" title={name}>
              {committeeRoles.map(role => (
                <RoleRow
                  key={role}
                  role={role}
                  label={t(`committees.holders.${role}`)}
                  seats={members}
                  current={role === 'member' ? [] : seatsOf(current, id)}
                  people={people}
                  onPress={() => setOpen({ id, role })}
                />
              ))}
            </Panel>
          </Column>
        ))}
      </Columns>
      {edited.length > 0 && unseated.length > 0 && (
        <Panel
          padded
          icon="person-outline"
          title={t('years.unseated', { count: unseated.length })}
        >
          <NameList members={unseated} />
        </Panel>
      )}
      {opened && (
        <ChooseHolders
          title={t('years.seatsOn', {
            seats: t(`committees.holders.${open.role}`),
            committee: opened.name,
          })}
          role={open.role}
          seats={opened.members}
          people={people.filter(
            person => attends(person) || seated.has(person.id),
          )}
          committees={committees}
          onChange={members =>
            setValue([
              ...value.filter(({ id }) => id !== open.id),
              { id: open.id, members },
            ])
          }
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}

export default CommitteeSeats;
