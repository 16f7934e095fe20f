import { foldName } from '../../../common/nameFolding.js';
import { excerpt } from '../tables/cells.js';

// The first that a cell has is its separator: "Youth, Sport; Fellowship" is two.
const LIST = /[;\n|]|:::/;
const SEPARATORS = [LIST, /[,、/]/];
// It joins the words of one name as often as it parts two.
const DOT = '・';
const LONGEST = 1000;

const ROLES = {
  vice: /副委員長|副部会長|(?:vice|deputy)[- ]?chair(?:man|woman|person)?/i,
  chair: /委員長|部会長|(?:co-?)?chair(?:man|woman|person)?/i,
  member: /委員|member/i,
};
const ROLE = Object.values(ROLES)
  .map(({ source }) => source)
  .join('|');
const ROLE_AROUND = [
  String.raw`^(?<name>.*?)[(\[【](?<role>${ROLE}|[副長])[)\]】]$`,
  // "New Member" is a committee's whole name.
  String.raw`^(?<name>.*?)(?<![a-z])(?<role>${ROLE})(?<!\w(?<!committee) member)$`,
  String.raw`^(?<name>.*?[a-z])(?<role>副?委員長|委員)$`,
  String.raw`^(?<role>${ROLE})(?::| - | of )(?:the )?(?<name>.+)`,
  String.raw`^(?<role>[◎○〇])(?<name>.*)`,
  String.raw`^(?<name>.*)(?<role>[◎○〇])$`,
].map(source => new RegExp(source, 'i'));
const MARKS = {
  '◎': 'chair',
  長: 'chair',
  '○': 'vice',
  〇: 'vice',
  副: 'vice',
};

/** "親睦" and "親睦委員会" are one committee. */
export const committeeKey = name =>
  foldName(name).replace(/(?<=.)(committee|委員会)$/, '');

const roleIn = text =>
  (text.length === 1 && MARKS[text]) ||
  Object.keys(ROLES).find(role => ROLES[role].test(text));

/** "親睦委員長" is the chair of "親睦委員会". */
function seatIn(text) {
  const found =
    text.length <= LONGEST && ROLE_AROUND.find(form => form.test(text));
  if (!found) return { name: text };
  const { name, role } = found.exec(text).groups;
  const [, body] = /^副?(委員|部)/.exec(role) ?? [];
  const isOneWord = body && text === name + role && /[^会\s:-]$/.test(name);
  return {
    name: isOneWord ? `${name}${body}会` : name.replace(/[\s:–-]+$/, '').trim(),
    role: roleIn(role),
  };
}

/** A role on its own, as in "Youth, Chair", belongs to the committee before it. */
const withLoneRoles = seats =>
  seats
    .map((seat, i) =>
      seats[i + 1]?.name === '' ? { ...seat, role: seats[i + 1].role } : seat,
    )
    .filter(({ name }) => name);

const splitDoubt = (line, name) => ({
  key: `committee:${excerpt(committeeKey(name))}`,
  line,
  code: 'roster.doubts.committee',
  name: excerpt(name),
  choices: ['several', 'one'].map(value => ({
    value,
    code: `roster.choices.${value}Committee`,
  })),
  suggested: 'several',
});

/**
 * Reads a cell's seats as `{name, role?}`, given all such `cells`. Committees are spelt as
 * the club's are, or else as first seen.
 */
export function seatReader(cells, clubNames, ask) {
  const spellings = new Map(clubNames.map(name => [committeeKey(name), name]));
  const clubKeys = new Set(spellings.keys());

  function spell(name) {
    if (clubNames.includes(name)) return name;
    const key = committeeKey(name);
    if (!spellings.has(key)) spellings.set(key, name);
    return spellings.get(key);
  }

  function seatsIn(cell) {
    const isClubs = text => clubKeys.has(committeeKey(text));
    const separator = !isClubs(cell) && SEPARATORS.find(one => one.test(cell));
    return withLoneRoles(
      (separator ? cell.split(separator) : [cell])
        .map(text => text.trim())
        .filter(Boolean)
        .map(text => (isClubs(text) ? { name: text } : seatIn(text))),
    );
  }

  const read = new Map([...new Set(cells)].map(cell => [cell, seatsIn(cell)]));
  const known = new Set([
    ...clubKeys,
    ...[...read.values()].flat().map(({ name }) => committeeKey(name)),
  ]);

  /** "親睦・出席" is two if both are committees elsewhere, and one if neither is. */
  function partsOf(name, line) {
    const parts = name.split(DOT).filter(Boolean);
    const count = parts.filter(part => known.has(committeeKey(part))).length;
    if (count === 0 || clubKeys.has(committeeKey(name))) return [name];
    return count === parts.length || ask(splitDoubt(line, name)) !== 'one'
      ? parts
      : [name];
  }

  return (cell, line) =>
    read.get(cell).flatMap(({ name, role }) => {
      const parts = cell.includes(';') ? [name] : partsOf(name, line);
      return parts.map((part, i) => ({
        name: spell(part),
        role: i === parts.length - 1 ? role : undefined,
      }));
    });
}

/** Seats as a cell that reads back the same, whatever their names hold. */
export function writeSeats(t, seats) {
  const cell = seats
    .map(({ name, role }) =>
      role === 'member' && !seatIn(name).role
        ? name
        : `${name} (${t(`committees.role.${role}`)})`,
    )
    .join('; ');
  const wouldSplit = cell.includes(DOT) || SEPARATORS[1].test(cell);
  return seats.length === 1 && wouldSplit ? `${cell};` : cell;
}

/** Seats with any role that another column gives: "委員長", or "親睦委員長" among several. */
export function withRole(seats, text) {
  const { name, role } = seatIn(text);
  const isMeant = seat =>
    /^(committee)?$/i.test(name)
      ? seats.length === 1
      : committeeKey(seat.name) === committeeKey(name);
  return seats.map(seat =>
    isMeant(seat) ? { ...seat, role: seat.role ?? role } : seat,
  );
}
