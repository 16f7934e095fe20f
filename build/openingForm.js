import { Eta } from 'eta';
import { wordsFor } from '../common/launchWords.js';
import { palette } from '../common/palette.js';
import { theme, widths } from '../constants/theme.js';

const eta = new Eta({ views: import.meta.dirname });

const { fontFamily, borderRadius } = theme.extend;
const font = (size, weight = 400) =>
  `font: ${weight} ${theme.fontSize[size].join('/')} ${fontFamily.sans}`;

export const formStyle = `
#opening { position: fixed; inset: 0; z-index: 1; overflow-y: auto; background: ${palette.page}; color: ${palette.ink}; ${font('body')} }
#opening:not(.leaving) ~ #root { visibility: hidden }
#opening * { box-sizing: border-box; margin: 0 }
#opening main { display: grid; gap: 12px; margin: auto; max-width: ${widths.column}px; padding: 12px ${widths.margin}px }
#opening header { display: grid; gap: 4px; justify-items: center; padding: 8px 16px 32px; border-radius: ${borderRadius.card}; background: ${palette.ink}; color: ${palette.mist}; text-align: center; white-space: pre-line }
#opening h1 { color: ${palette.white}; ${font('figure', 700)} }
#opening form { display: grid; gap: 6px; padding: 16px; border-radius: ${borderRadius.card}; background: ${palette.white} }
#opening label { font-weight: 700 }
#opening input, #opening button { width: 100%; min-height: 56px; border-radius: ${borderRadius.control} }
#opening input { padding: 12px 16px; border: 1px solid ${palette.edge}; color: inherit; font: inherit }
#opening small { color: ${palette.muted}; ${font('caption')} }
#opening button { display: flex; gap: 8px; align-items: center; justify-content: center; margin-top: 10px; border: 0; background: ${palette.ink}; color: ${palette.white}; cursor: pointer; ${font('lead', 700)} }
#opening button:active { opacity: .7 }
#opening [aria-busy=true]::before { content: ""; padding: 7px; border: 3px solid ${palette.slate}; border-top-color: currentColor; border-radius: 50%; animation: opening .75s linear infinite }
@keyframes opening { to { transform: rotate(1turn) } }
@media (min-width: ${widths.wideFrom / 16}em) {
  #opening main { padding-inline: ${widths.wideMargin}px }
  #opening button { min-height: 48px; ${font('body', 700)} }
}`;

/** The Club code screen in plain HTML. A test holds the two to one layout. */
export const formIn = language => eta.render('openingForm', wordsFor(language));
