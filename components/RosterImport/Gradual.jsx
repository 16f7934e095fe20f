import { useState } from 'react';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';

const FIRST = 5;

/** The start of a list that may be thousands long, and a way to see more. */
function Gradual({ items, renderItem }) {
  const { t } = useWords();
  const [shown, setShown] = useState(FIRST);
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          look="plain"
          icon="chevron-down"
          label={t('general.showMore')}
          onPress={() => setShown(shown * 4)}
        />
      )}
    </>
  );
}

export default Gradual;
