import { useToldApart } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import Text from './Text.jsx';

// A longer name may not fit on a line of large text, and would break within a word.
const LONGEST_UNBROKEN = 13;

const unbroken = ({ name }) =>
  name.length > LONGEST_UNBROKEN ? name : name.replace(/\s/g, '\u00a0');

/** Names run together as one paragraph, which stays light however many there are. */
function NameList({ label, members }) {
  const { t } = useWords();
  const people = useToldApart(members);
  if (people.length === 0) return null;
  return (
    <Text className="web:break-keep">
      {label && <Text color="muted">{t('members.namesOf', { label })}</Text>}
      {people.map(unbroken).join(t('members.nameSeparator'))}
    </Text>
  );
}

export default NameList;
