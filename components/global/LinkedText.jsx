import { linkedPieces } from '../../common/textLinks.js';
import { useOpenLink } from '../../hooks/openLink.js';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

const ON_DARK = ['white', 'mist'];

/**
 * What someone wrote, or its first `length` characters, with links that can be tapped.
 * It is not in the index, so that the first screen does without its library.
 */
function LinkedText({ text, length, size, color }) {
  const open = useOpenLink('general.cannotOpenLink');
  const pieces = linkedPieces(text, 0, length);

  return (
    <Text selectable size={size} color={color}>
      {pieces.map(({ start, text: words, link }) =>
        link ? (
          <Tappable
            key={start}
            as={Text}
            role="link"
            href={link}
            size={size}
            color={ON_DARK.includes(color) ? 'amber' : 'link'}
            className="underline"
            onPress={event => {
              event?.preventDefault();
              open(link);
            }}
          >
            {words}
          </Tappable>
        ) : (
          words
        ),
      )}
    </Text>
  );
}

export default LinkedText;
