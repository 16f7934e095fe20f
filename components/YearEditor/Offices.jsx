import { useState } from 'react';
import { compareOffices } from '../../common/offices.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { useOfficers, useSeatsApart } from '../../hooks/years.js';
import { Button, FirstFew, Panel } from '../global/index.js';
import ChooseHolders from './ChooseHolders.jsx';
import RoleRow from './RoleRow.jsx';

/** The year's offices. One that is held at present stays listed while it is vacant. */
function Offices({ people, committees }) {
  const { t } = useWords();
  const apart = useSeatsApart();
  const { value, setValue } = useFormField('officers', {
    label: t('years.officers'),
    show: (these, others) =>
      apart(these.members, others.members, title => title),
  });
  const seats = value.members;
  const current = useOfficers().data?.members ?? [];
  const titles = new Set([...seats, ...current].map(({ role }) => role));
  const [open, setOpen] = useState(null);

  return (
    <Panel icon="ribbon-outline" title={t('years.officers')}>
      <FirstFew items={[...titles].sort(compareOffices)} few={20}>
        {title => (
          <RoleRow
            key={title}
            role={title}
            label={title}
            seats={seats}
            current={current}
            people={people}
            onPress={() => setOpen(title)}
          />
        )}
      </FirstFew>
      <Button
        look="plain"
        icon="add"
        label={t('years.addOffice')}
        onPress={() => setOpen('')}
      />
      {open !== null && (
        <ChooseHolders
          isOffice
          title={open || t('years.addOffice')}
          role={open}
          seats={seats}
          people={people}
          committees={committees}
          onChange={members => setValue({ members })}
          onClose={() => setOpen(null)}
        />
      )}
    </Panel>
  );
}

export default Offices;
