import { languages } from '../../common/words.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import { ChoiceField, Field, Panel, Text, TextField } from '../global/index.js';
import PreparedYear from './PreparedYear.jsx';

const MONTHS = Array.from({ length: 12 }, (_, i) => i + 1);

const aDayIn = month => `2000-${String(month).padStart(2, '0')}-01`;

function ClubFields({ club }) {
  const { t, format } = useWords();
  return (
    <Panel padded icon="people-outline" title={t('club.about')}>
      <TextField name="name" label={t('club.name')} />
      <Field label={t('club.code')} hint={t('club.codeHint')}>
        <Text selectable>{club.code}</Text>
      </Field>
      <Field label={t('club.timezone')}>
        <Text>{club.timezone}</Text>
      </Field>
      <ChoiceField
        name="language"
        label={t('club.language')}
        hint={t('club.languageHint')}
        options={optionsOf(t, 'club.languages', languages)}
      />
      <ChoiceField
        name="fiscalYearStartMonth"
        label={t('club.yearStarts')}
        options={MONTHS.map(value => ({
          value,
          label: format.shortMonth(aDayIn(value)),
        }))}
      />
      <PreparedYear club={club} />
    </Panel>
  );
}

export default ClubFields;
