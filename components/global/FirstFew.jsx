import { useState } from 'react';
import ShowMore from './ShowMore.jsx';

const MORE_AT_ONCE = 60;

/** The first few of `items`, each drawn by `children`, and a button for more. */
function FirstFew({ items, few = 5, children }) {
  const [shown, setShown] = useState(few);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <ShowMore onPress={() => setShown(shown + MORE_AT_ONCE)} />
      )}
    </>
  );
}

export default FirstFew;
