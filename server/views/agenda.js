import { splitAgenda } from '../../common/agenda.js';
import { linkedPieces } from '../../common/textLinks.js';

/** A page's agenda or description, as the pieces of its `opening` and of its `rest`. */
export function linkedAgenda(text) {
  const { opening, rest } = splitAgenda(text);
  return {
    opening: linkedPieces(text, 0, opening.length),
    rest: rest && linkedPieces(text, text.length - rest.length),
  };
}
