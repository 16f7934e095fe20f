import { excerpt, mostly } from '../tables/cells.js';
import { STATUSES } from './status.js';
import { statusIn } from './statusWords.js';

// A row of one cell may be a person, or a divider such as "あ行" or "Former members".

const INDEX = /^\P{L}*(\p{L}行?|\p{L}行? ?[-–~〜・] ?\p{L}行?)\P{L}*$/u;
const GROUP =
  /役員|理事|会員|幹事|顧問|事務局|委員会|部会|支部|地区|その他|[班組者]$|\b(officers|directors|board|members|presidents|committee|staff|office|group|team|section|others)\b/i;
const COMMITTEE = /^\P{L}*(.+(?:委員会|部会|committee))\P{L}*$/iu;
const REMARK = /^[※*注]|[。含除]|\b(incl|excl|except|without)/i;
const LONGEST = 60;

const isIndex = text => INDEX.test(text) && !/\p{sc=Han}(?<!行)/u.test(text);

const isOneWord = name => !/[\s・]/.test(name);

/** What a divider may say of the people under it, as a choice's value. */
function meaningOf(text, seatsByDivider) {
  if (text.length > LONGEST || REMARK.test(text)) return undefined;
  if (COMMITTEE.test(text)) return seatsByDivider ? 'committee' : undefined;
  const status = statusIn(text);
  return status === 'member' ? undefined : status;
}

const dividerDoubt = ({ key, line, text, meaning, mayBePerson }) => ({
  key,
  line,
  code: 'roster.doubts.divider',
  text: excerpt(text),
  choices: [...new Set([meaning, 'divider', 'left', mayBePerson && 'person'])]
    .filter(Boolean)
    .map(value => ({ value, code: `roster.dividers.${value}` })),
  suggested: meaning ?? 'divider',
});

const sectionOf = (answer, text) =>
  answer === 'committee'
    ? { committee: COMMITTEE.exec(text)[1] }
    : { status: STATUSES[answer] };

/** A whole sheet may be of former members, by its name or its title. */
function firstSection({ name = '', titles, line }, ask) {
  const text = [...titles.toReversed(), name].find(title =>
    ['left', 'honorary'].includes(meaningOf(title)),
  );
  if (!text) return {};
  const meaning = meaningOf(text);
  const doubt = dividerDoubt({ key: 'title', line, text, meaning });
  return sectionOf(ask(doubt) ?? meaning, text);
}

/**
 * The rows, with dividers now among the remarks, and each other row with the `section` that
 * it is in: a `status` or a `committee`. A doubt is taken as suggested until it is answered.
 */
export function withSections(table, rows, ask) {
  const isAlone = ({ cells }) => cells.filter(Boolean).length === 1;
  const full = rows.filter(row => !row.isRemark && !isAlone(row));
  const seatsByDivider = !full.some(({ texts }) => texts.committees);
  const namesHaveTwoWords = mostly(
    full,
    ({ texts }) => !isOneWord(texts.name ?? ''),
  );
  const lastLine = rows.findLast(row => !row.isRemark)?.line;
  let section = firstSection(table, ask);

  return rows.map(row => {
    if (!isAlone(row)) return { ...row, section };
    const { line, cells, texts, isRemark } = row;
    const text = cells.find(Boolean).slice(0, LONGEST + 1);
    const meaning = meaningOf(text, seatsByDivider);
    const namesGroup = GROUP.test(text) && !REMARK.test(text);
    const isOdd =
      !texts.name ||
      (text.endsWith('行') && isIndex(text)) ||
      (namesHaveTwoWords && (isOneWord(text) || isIndex(text)));
    const isDoubtful = isRemark
      ? meaning && line < lastLine
      : !/@|\d{4}/.test(text) && (meaning || namesGroup || isOdd);

    if (!isDoubtful) {
      if (isRemark && namesGroup && !table.titles.includes(text)) section = {};
      return { ...row, section };
    }
    const doubt = dividerDoubt({
      key: `divider:${line}`,
      line,
      text,
      meaning,
      mayBePerson: Boolean(texts.name),
    });
    const answer = ask(doubt) ?? doubt.suggested;
    if (answer === 'person') return { ...row, isRemark: false, section };
    // "あ行" under "退会者" divides the former members, and does not end them.
    if (answer !== 'divider' || !isIndex(text))
      section = sectionOf(answer, text);
    return { ...row, isRemark: true };
  });
}
