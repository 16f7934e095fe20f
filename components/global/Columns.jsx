import RoomyBox from './RoomyBox.jsx';

/** On a `wide` screen, its columns stand side by side as long as they fit. */
function Columns({ children }) {
  return (
    <RoomyBox className="flex-row flex-wrap items-start gap-3">
      {children}
    </RoomyBox>
  );
}

export default Columns;
