import { useChooseLanguage } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import Choices from './Choices.jsx';

// Each in its own tongue, for whoever cannot read the other.
const options = [
  { value: 'en', label: 'English' },
  { value: 'ja', label: '日本語' },
];

function LanguageChoice() {
  const { t, language } = useWords();
  const choose = useChooseLanguage();
  return (
    <Choices
      label={t('general.language')}
      options={options}
      value={language}
      onChange={choose}
    />
  );
}

export default LanguageChoice;
