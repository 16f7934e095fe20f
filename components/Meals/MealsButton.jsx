import { useState } from 'react';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';
import MealsDialog from './MealsDialog.jsx';

/** Its dialog stays if the meeting is closed meanwhile, to say why nothing is saved. */
function MealsButton({ event, look }) {
  const { t } = useWords();
  const [editing, setEditing] = useState(false);
  return (
    <>
      {event.status === 'scheduled' && (
        <Button
          icon="restaurant-outline"
          label={t('meals.edit')}
          onPress={() => setEditing(true)}
          look={look}
        />
      )}
      {editing && (
        <MealsDialog event={event} onClose={() => setEditing(false)} />
      )}
    </>
  );
}

export default MealsButton;
