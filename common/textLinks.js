import { find } from 'linkifyjs';
import { callLinks, mailLink } from './contactLinks.js';
import { phoneNumbersOf, withPlainDashes } from './phones.js';

// Full-width brackets and commas are left as they are: they end an address.
const FULL_WIDTH = /[＃-＆＋－-：＝？-Ｚ＿ａ-ｚ]/g;
const TO_HALF_WIDTH = 0xfee0;

// Japanese has no spaces, so linkifyjs would take the sentence for part of the address.
const LATIN_WORD = /[!-~À-ž]+/g;
const LONGEST_ADDRESS = 2000;

// Not "agenda.zip" or "Mr.Li", though these too end in a top-level domain.
const MEANT_AS_SITE =
  /^(https?:\/\/|www\.|[^:/]+\.(com|net|org|jp|uk)$|[^:/]+\/\w)/i;

// A path may go on in Japanese: to the end of a line or word, or else up to a particle.
const OPEN_PATH = /^https?:\/\/[^/]+\/.+[/=#_]$/i;
const JAPANESE_END =
  /^[ァ-ヺ一-鿿]([ぁ-ゑん-ー々一-鿿\w./%&=-]*(?=\s|$)|[ァ-ー々一-鿿\w./%&=-]*)/;

const DATE_OR_TIME =
  /\b(\d\d?:\d\d|\d{4}[-./]\d\d?[-./]\d\d?|\d\d?[-./]\d\d?[-./]\d{4})\b/g;
const FIGURES = /[+(\d]([\d ()-]|\.\d){8,60}/g;

// With a country code, with a trunk 0, or as North America writes them.
const WHOLE_NUMBER = /^tel:(\+\d{8,15}|0[1-9]\d{8,9})$/;
const NORTH_AMERICAN =
  /^\(?(1[ .-])?\(?[2-9]\d\d(\) ?|[ .-])\d{3}[.-]\d{4}\)?$/;

const FAX = /(fax|ファックス|ファクス)[\s.:)]*$/i;
const PHONE = /(tel|phone|電話).{0,3}(fax|ファ)/i;

/** Unlike `foldWidth`, it keeps every character in its place. */
const narrowed = (text, characters = FULL_WIDTH) =>
  text.replace(characters, wide =>
    String.fromCharCode(wide.charCodeAt(0) - TO_HALF_WIDTH),
  );

const blanks = ({ length }) => '_'.repeat(length);

function addressAt(text, start, { type, value }) {
  if (type === 'email')
    return { start, end: start + value.length, link: mailLink(value) };
  if (!MEANT_AS_SITE.test(value)) return [];
  const [ending = ''] =
    (OPEN_PATH.test(value) &&
      JAPANESE_END.exec(text.substr(start + value.length, LONGEST_ADDRESS))) ||
    [];
  const address = value + ending;
  const link = /^https?:\/\//i.test(address) ? address : `https://${address}`;
  // Android opens a scheme only in lower case.
  return {
    start,
    end: start + address.length,
    link: link.replace(/^\w+/, scheme => scheme.toLowerCase()),
  };
}

const addressesIn = text =>
  [
    ...text
      .replace(/mailto:/gi, word => ' '.repeat(word.length))
      .matchAll(LATIN_WORD),
  ]
    .filter(([word]) => word.includes('.') && word.length <= LONGEST_ADDRESS)
    .flatMap(({ 0: word, index }) =>
      find(word).flatMap(found => addressAt(text, index + found.start, found)),
    );

function callAt(text, start, number) {
  const [{ link }] = callLinks(number);
  const end = start + number.length;
  const label = text.slice(Math.max(0, start - 16), start);
  const isCalled =
    (WHOLE_NUMBER.test(link) || NORTH_AMERICAN.test(number)) &&
    (!FAX.test(label) || PHONE.test(label));
  return isCalled ? { start, end, link } : [];
}

function callsIn(written) {
  const text = withPlainDashes(narrowed(written, /[（）]/g)).replace(
    DATE_OR_TIME,
    blanks,
  );
  return [...text.matchAll(FIGURES)].flatMap(({ 0: figures, index }) =>
    phoneNumbersOf(figures).flatMap(({ number }) =>
      callAt(text, index + figures.indexOf(number), number),
    ),
  );
}

/**
 * What someone wrote, as pieces of `{start, text, link?}`. A link is to a site, a mail
 * address or a phone number. One that `from` or `to` cuts still leads to the whole.
 */
export function linkedPieces(text, from = 0, to = text.length) {
  const plain = narrowed(text);
  const pieces = [];
  let done = 0;
  const takeUpTo = (end, link) => {
    const shown = text.slice(Math.max(done, from), Math.min(end, to));
    if (shown) pieces.push({ start: done, text: shown, link });
    done = end;
  };

  [...addressesIn(plain), ...callsIn(plain)]
    .sort((one, other) => one.start - other.start || other.end - one.end)
    .forEach(({ start, end, link }) => {
      if (start < done) return;
      takeUpTo(start);
      takeUpTo(end, link);
    });
  takeUpTo(text.length);
  return pieces;
}
