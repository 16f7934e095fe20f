import { foldTyped } from '../../../common/folding.js';

// These read text without its case and spaces.
const COUNT = String.raw`\d+(名|人|件|members?|people|persons|rows|records)`;
const SUM =
  '(grand|sub)?totals?(members|count)?|count|numberofmembers|(会員)?[合総小]?計|(会員|人|総)数|以上';
const TOTAL = new RegExp(
  String.raw`^((${SUM})[:(]?(${COUNT}.*|\d+)?\)?|${COUNT})$`,
);

/** What a row of one cell may be, other than a name. */
const REMARKS = [
  /^[※*#■□●○◆◇【<[(]|^注\d*\)|[:。]/,
  /^(generated|printed|exported|(last)?updated|asof|page).*\d/,
  new RegExp(COUNT),
  /^(endof|preparedby)/,
  /(現在|作成|更新|名簿|委員会|(名誉|正|準|賛助|特別)会員|members|officers|committee)\)?$/,
];

/** Tells the rows that are not people: totals, remarks, rules and each page's headings. */
export function remarkSpotter(head) {
  const repeated = new Set(head.map(({ cells }) => cells.join()));

  return (cells, name) => {
    if (repeated.has(cells.join())) return true;
    const filled = cells.filter(Boolean).map(foldTyped);
    if (filled.length === 1 && REMARKS.some(remark => remark.test(filled[0])))
      return true;
    if (!filled.some(cell => /[\p{L}\d]/u.test(cell))) return true;
    if (filled.some(cell => cell.includes('@'))) return false;
    return /\p{L}/u.test(name)
      ? TOTAL.test(foldTyped(name))
      : filled.some(cell => TOTAL.test(cell));
  };
}
