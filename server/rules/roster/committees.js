import { foldName } from '../../../common/folding.js';

// The first that a cell has is its separator: "Youth, Sport; Fellowship" is two.
const SEPARATORS = [/[;\n|]|:::/, /[,、/]/];
const SEAT = /\((副?委員長|委員|(vice[- ]?)?chair\w*|member)\)$/i;

/** "親睦" and "親睦委員会" are one committee. */
export const committeeKey = name =>
  foldName(name).replace(/(?<=.)(committee|委員会)$/, '');

/** Reads a cell's committees, spelt as the club's are, or else as first seen. */
export function committeeReader(clubNames) {
  const spellings = new Map(clubNames.map(name => [committeeKey(name), name]));

  function spell(name) {
    if (clubNames.includes(name)) return name;
    const key = committeeKey(name);
    if (!spellings.has(key)) spellings.set(key, name);
    return spellings.get(key);
  }

  return cell => {
    const separator =
      !spellings.has(committeeKey(cell)) &&
      SEPARATORS.find(one => one.test(cell));
    return (separator ? cell.split(separator) : [cell])
      .map(name => name.trim().replace(SEAT, '').trim())
      .filter(Boolean)
      .map(spell);
  };
}
