import { useWords } from '../../hooks/words.js';
import { CountChoices } from '../global/index.js';

const standings = ['unheard', 'byMail', 'signedIn', 'noAddress'];

function StandingChoice({ people, value, onChange }) {
  const { t } = useWords();
  return (
    <CountChoices
      label={t('welcome.show')}
      options={[
        ...standings.map(one => ({
          value: one,
          figure: people.filter(({ standing }) => standing === one).length,
          label: t(`welcome.standing.${one}`),
        })),
        {
          value: 'everyone',
          figure: people.length,
          label: t('welcome.everyone'),
        },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}

export default StandingChoice;
