import { useWords } from '../../hooks/words.js';
import { allows } from '../../utils/rights.js';
import Empty from './Empty.jsx';
import Screen from './Screen.jsx';

/**
 * A form's screen. `children` gets the thing to edit, or nothing if it has no `id` yet.
 * With a `verb`, a thing that does not allow it gets no form.
 */
function EditorScreen({ id, query, verb, wide, children }) {
  const { t } = useWords();
  if (!id) return <Screen wide={wide}>{children()}</Screen>;
  return (
    <Screen query={query} wide={wide}>
      {thing =>
        !verb || allows(thing, verb) ? (
          children(thing)
        ) : (
          <Empty
            icon="lock-closed-outline"
            title={t('errors.secretariatOnly')}
          />
        )
      }
    </Screen>
  );
}

export default EditorScreen;
