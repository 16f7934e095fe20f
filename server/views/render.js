import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { officeContactsOf } from '../../common/contactLinks.js';
import { palette } from '../../common/palette.js';
import { linkedPieces } from '../../common/textLinks.js';
import { wordsFor } from '../../common/words.js';

const eta = new Eta({
  views: fileURLToPath(new URL('templates', import.meta.url)),
  cache: true,
});

/** HTML from a template, which gets `t` and `format` in that language and any `facts.dateStyle`. */
export const render = (template, language, facts) =>
  eta.render(template, {
    ...wordsFor(language, facts.dateStyle),
    palette,
    linkedPieces,
    officeContactsOf,
    ...facts,
  });
