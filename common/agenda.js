import { splitGraphemes } from 'unicode-segmenter/grapheme';

const LINES = 4;
const CHARACTERS = 140;

/** As much of an agenda as fits above the reply buttons, and the `rest`. */
export function splitAgenda(agenda) {
  const lines = agenda.split('\n').slice(0, LINES).join('\n');
  const most = [...splitGraphemes(lines)].slice(0, CHARACTERS).join('');
  const opening = most === lines ? most : most.replace(/\s\S{0,20}$/u, '');
  return { opening: opening.trim(), rest: agenda.slice(opening.length).trim() };
}
