import { useState } from 'react';
import { FieldDialog, FieldRow } from '../components/ClubFields/index.js';
import {
  Banner,
  Button,
  Empty,
  Panel,
  Screen,
} from '../components/global/index.js';
import { useClubFields } from '../hooks/clubFields.js';
import { useWords } from '../hooks/words.js';

function ClubFields() {
  const { t } = useWords();
  const [open, setOpen] = useState(null);

  return (
    <Screen query={useClubFields()}>
      {fields => (
        <>
          <Banner
            icon="lock-closed-outline"
            text={t('roster.clubFields.hint')}
          />
          <Panel>
            {fields.map(field => (
              <FieldRow
                key={field.id}
                field={field}
                onRename={() => setOpen(field)}
              />
            ))}
            {fields.length === 0 && (
              <Empty
                title={t('roster.clubFields.none')}
                hint={t('roster.clubFields.noneHint')}
              />
            )}
          </Panel>
          <Button
            icon="add"
            label={t('roster.clubFields.add')}
            onPress={() => setOpen({ name: '' })}
          />
          {open && <FieldDialog field={open} onClose={() => setOpen(null)} />}
        </>
      )}
    </Screen>
  );
}

export default ClubFields;
