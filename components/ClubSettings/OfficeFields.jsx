import { useWords } from '../../hooks/words.js';
import { Panel, Text, TextField } from '../global/index.js';

function OfficeFields() {
  const { t } = useWords();
  return (
    <Panel padded icon="call-outline" title={t('club.office')}>
      <Text>{t('club.officeHint')}</Text>
      <TextField
        name="officeEmail"
        label={t('club.officeEmail')}
        hint={t('club.officeEmailHint')}
        inputMode="email"
        autoCapitalize="none"
      />
      <TextField
        name="officePhone"
        label={t('club.officePhone')}
        inputMode="tel"
      />
      <TextField
        name="officeFax"
        label={t('club.officeFax')}
        hint={t('club.officeFaxHint')}
        inputMode="tel"
      />
    </Panel>
  );
}

export default OfficeFields;
