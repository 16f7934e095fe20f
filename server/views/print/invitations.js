import { tellApart } from '../../../common/namesakes.js';
import { isFullFor, offerOf } from '../../../common/questions.js';
import { wordsFor } from '../../../common/words.js';
import { heightOf, sizes } from './measures.js';

// In pixels. Large type is best, for old eyes and for a fax.
const FONTS = [17, 16, 15, 14, 13, 12];
const LINE = 1.45;

// What every letter holds besides its event's own texts.
const USUAL_LINES = 24;

function largestFont({ title, place, agenda, questions }) {
  const asked = questions.map(({ label, choices }) =>
    [label, ...choices.map(choice => choice.label)].join(' ＿＿＿＿ '),
  );
  const text = [title, place, agenda, ...asked].filter(Boolean).join('\n');
  const linesIn = font =>
    USUAL_LINES +
    questions.length / 2 +
    heightOf(text, sizes.pageWidth * 0.75, font) / sizes.line;
  return (
    FONTS.find(font => linesIn(font) * font * LINE <= sizes.pageHeight) ??
    FONTS.at(-1)
  );
}

/** What the club takes a member's answer to be. Only the secretariat's tally has assumptions. */
function standingOf(t, { noReply }, { memberId, answer }) {
  if (answer) return t(`paper.invitation.answered.${answer}`);
  const silent = noReply.find(person => person.memberId === memberId);
  return silent?.assumption === 'expected' ? t('events.expected') : '';
}

/** A letter for each of the `addressees`, in their own language. */
export function invitationsOf(event, addressees, namesakes, dateStyle) {
  const letterTo = addressee => {
    const words = wordsFor(addressee.language, dateStyle);
    const standing = standingOf(words.t, event.tally, addressee);
    const [{ name: distinctName }] = tellApart(words, namesakes, [addressee]);
    const questions = event.questions.map(({ label, choices }) => ({
      label,
      choices: choices.map(choice => ({
        label: offerOf(words.t, addressee, choice),
        full: isFullFor(addressee, choice),
      })),
    }));
    return {
      ...words,
      name: addressee.name,
      distinctName,
      standing,
      questions,
    };
  };
  return { event, font: largestFont(event), letters: addressees.map(letterTo) };
}
