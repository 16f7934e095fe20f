import { useState } from 'react';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';

const MORE_AT_ONCE = 60;

/** The first few of `items`, each drawn by `children`, and a button for more. */
function FirstFew({ items, few = 5, children }) {
  const { t } = useWords();
  const [shown, setShown] = useState(few);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          look="plain"
          icon="chevron-down"
          label={t('general.showMore')}
          onPress={() => setShown(shown + MORE_AT_ONCE)}
        />
      )}
    </>
  );
}

export default FirstFew;
