import { useState } from 'react';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';
import Leaving from './Leaving.jsx';
import Rejoining from './Rejoining.jsx';

function Activation({ member }) {
  const { t } = useWords();
  // As they were when it was pressed, so that a fresher read never swaps the question.
  const [asked, setAsked] = useState(null);
  const Question = asked?.active ? Leaving : Rejoining;

  return (
    <>
      <Button
        look={member.active ? 'warning' : 'outline'}
        label={t(member.active ? 'members.deactivate' : 'members.reactivate')}
        onPress={() => setAsked(member)}
      />
      {asked && <Question member={asked} onClose={() => setAsked(null)} />}
    </>
  );
}

export default Activation;
