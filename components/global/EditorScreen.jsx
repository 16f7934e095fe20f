import Screen from './Screen.jsx';

/** A form's screen. `children` gets the thing to edit, or nothing if it has no `id` yet. */
function EditorScreen({ id, query, children }) {
  return id ? (
    <Screen query={query}>{children}</Screen>
  ) : (
    <Screen>{children()}</Screen>
  );
}

export default EditorScreen;
