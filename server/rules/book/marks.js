import { foldTyped } from '../../../common/folding.js';

// What books usually mean by a mark. It is only ever a suggestion.
const USUAL = {
  present: `○ 〇 ◯ ◎ ● ⭕ ✓ ✔ ☑ ✅ √ レ 出 出席 遅 遅刻 早 早退 オンライン
    o p y z 1 present attended here yes true late zoom online`,
  absent: '× ✕ ✖ ✗ ✘ ❌ 欠 欠席 x a n 0 abs absent no false',
  excused: `公 公欠 免 免除 出席免除 休 休会 病 病欠 忌引
    e ex exc excused exempt loa leave onleave apology apologies`,
  madeUp: `△ ▲ メ 補 補填 メーク メイク メークアップ メイクアップ メーキャップ
    m mu m/u makeup madeup`,
  none: '- ‐ – — ― ー − / ・ n/a 退 退会 未入会 入会前',
};

const MEANINGS = new Map(
  Object.entries(USUAL).flatMap(([meaning, marks]) =>
    marks.split(/\s+/).map(mark => [mark, meaning]),
  ),
);

const LONGEST = 12;

export const usualMeaning = mark =>
  mark && mark.length <= LONGEST
    ? (MEANINGS.get(mark) ??
      MEANINGS.get(foldTyped(mark).replace(/(?<=.)[-.]|\ufe0e|\ufe0f/g, '')))
    : undefined;

/** A usual mark that could not as well be a total, or a dash for "nothing". */
export const isPlainMark = cell =>
  !/\d/.test(cell) && (usualMeaning(cell) ?? 'none') !== 'none';

const isCross = mark => /^x$/i.test(mark);

/** Gives a function from one of a book's `marks` to its likeliest meaning beside the others. */
export function suggester(marks) {
  const others = marks.filter(mark => !isCross(mark)).map(usualMeaning);
  const written = mark =>
    isCross(mark) && !others.includes('present')
      ? 'present'
      : usualMeaning(mark);
  const said = marks.map(written);
  const unsaid = ['present', 'absent'].filter(one => !said.includes(one));
  const blank = unsaid.length > 1 ? undefined : (unsaid[0] ?? 'none');
  return mark => (mark ? written(mark) : blank);
}

const NO_MEETING =
  /休会(?!中)|中止|休止|取り?消|例会なし|^(祝日|休日)$|nomeeting|cancell?ed|^(holiday|dark|closed)$/;

const saysNoMeeting = text => NO_MEETING.test(foldTyped(text));

/** Whether a date's `marks`, or the `notes` above and below them, say that the club did not meet. */
export function isDayOff(marks, notes) {
  const written = [...new Set(marks)].filter(
    mark => mark && usualMeaning(mark) !== 'none',
  );
  const isUniform = marks.every(mark => mark === marks[0]);
  if (written.length === 0) return notes.some(saysNoMeeting);
  if (written.every(saysNoMeeting)) return true;
  if (!isUniform) return /^(休会|祝日|中止)$/.test(written.join(''));
  return marks[0] === '休'
    ? marks.length > 2
    : usualMeaning(marks[0]) !== 'present' && notes.some(saysNoMeeting);
}
