import {
  isSameName,
  nameFinder,
  nameKeyer,
  nameSearcher,
} from '../../../common/names.js';
import { text } from '../../../common/schemas/fields.js';
import { groupBy } from '../groups.js';
import { memberNumberKey } from '../members.js';
import { excerpt, isGarbled, mostly } from '../tables/cells.js';
import { leavingOut } from '../tables/doubts.js';
import { numberTruster } from '../tables/memberNumbers.js';
import { withoutHonorific } from '../tables/names.js';
import { isWeekday } from './labels.js';
import { usualMeaning } from './marks.js';

const MOST_OFFERED = 6;
const TITLES =
  /\(.*?\)|^((mr|mrs|ms|dr|rtn)\.? |[*※★☆◎○])|(君|さん|様|氏|会員| L|[*※])$/gi;
const AS_FORMER = { value: 'former', code: 'book.choices.former' };
const NAME = text();

/**
 * The book's people, each with their `rows` in all tables. Namesakes in one table are told
 * apart by their numbers, or by their order wherever as many of them are listed.
 */
function gatherPeople(tables) {
  const keyOf = nameKeyer();
  const rows = tables.flatMap(({ sheet, rows: own }) =>
    [...groupBy(own, ({ name, number }) => `${keyOf(name)}:${number}`)].flatMap(
      ([who, same]) =>
        same.map((row, i) => ({
          row,
          sheet,
          who: `${excerpt(who)}:${i + 1}/${same.length}`,
          isRepeated: same.length > 1,
        })),
    ),
  );
  return [...groupBy(rows, ({ who }) => who).values()].map(own => {
    const [{ row, ...first }] = own;
    return { ...row, ...first, rows: own.map(one => one.row) };
  });
}

const marksOf = ({ rows }) =>
  rows.flatMap(({ marks }) => marks.filter(Boolean));

/** Each person with the members whom they may be, and the one who is `certain`. */
function withCandidates(people, { roster, nameOf }) {
  const find = nameFinder(roster);
  const numbered = groupBy(roster, ({ memberNumber }) =>
    memberNumberKey(memberNumber ?? ''),
  );
  const plain = people.map(({ name }) => ({
    name: find(name).same.length > 0 ? name : withoutHonorific(name),
  }));
  const trustsNumber = numberTruster(plain, roster, nameKeyer());
  return people.map((person, i) => {
    const { same, alike } = find(plain[i].name);
    const untitled = find(person.name.replace(TITLES, '')).same;
    const [holder] =
      (person.number && !person.isLabel && numbered.get(person.number)) || [];
    const named = [...new Set([...same, ...untitled, ...alike])];
    const isOnlyOne =
      same.length === 1 && !holder && !(person.number && same[0].memberNumber);
    // Tsudoi's own grid says after each namesake what tells them apart.
    const toldApart = named.find(
      one => nameOf(one) !== one.name && isSameName(nameOf(one), person.name),
    );
    const certain =
      holder && trustsNumber(plain[i], holder)
        ? holder
        : (toldApart ?? (isOnlyOne && same[0]));
    return {
      ...person,
      // An answer that added someone lapses once the roster has them.
      key: `person:${person.who}:${same.length}`,
      likely: [...new Set([holder ?? [], named].flat())],
      certain: !person.isRepeated && certain,
    };
  });
}

/** Gives a function from a person to the members worth offering, of those whom nobody else is. */
function offerer(free) {
  const search = nameSearcher(free);
  return ({ name, likely }) => {
    const sharing = name.split(' ', MOST_OFFERED).flatMap(search);
    const others = free.length <= MOST_OFFERED ? free : [];
    const most = Math.max(MOST_OFFERED, likely.length);
    return [...new Set([...likely, ...sharing, ...others])].slice(0, most);
  };
}

function personDoubt(person, offered, nameOf) {
  const { key, line, sheet, name, likely, isRepeated } = person;
  const canBeAdded = !isGarbled(name) && NAME.isValidSync(name);
  return {
    key,
    line,
    detail: sheet,
    code: `book.doubts.${likely.length > 0 ? 'whichMember' : 'stranger'}`,
    name: excerpt(name),
    suggested: likely.length === 1 && !isRepeated ? likely[0].id : undefined,
    choices: [
      ...offered.map(member => ({
        value: member.id,
        code: 'book.choices.member',
        forAll: 'book.choices.offeredMember',
        name: nameOf(member),
      })),
      ...(canBeAdded ? [AS_FORMER] : []),
      leavingOut,
    ],
  };
}

/**
 * The book's `people`, each with their `member` or `isNew` once that is known, and the
 * lines that are `skipped`: totals, remarks, and whoever is left out.
 */
export function matchPeople(tables, known, { ask, answers }) {
  const { roster, nameOf, erasedNames } = known;
  const everyone = withCandidates(gatherPeople(tables), known);
  const certain = everyone.filter(person => person.certain);
  const taken = new Set(certain.map(person => person.certain));
  const offer = offerer(roster.filter(member => !taken.has(member)));

  const membersMarks = new Set(certain.flatMap(marksOf));
  const isMark = mark =>
    membersMarks.has(mark) ||
    usualMeaning(mark) ||
    (/^\D\D?$/u.test(mark) && !isWeekday(mark));
  function couldBeSomeone(person) {
    if (person.likely.length > 0) return true;
    if (person.isLabel || erasedNames.includes(person.name)) return false;
    const marks = marksOf(person);
    return marks.length > 0
      ? mostly(marks, isMark)
      : answers['mark:'] === 'present';
  }

  const judged = everyone.map(person => {
    if (person.certain && !answers[person.key])
      return { ...person, member: person.certain };
    if (!couldBeSomeone(person)) return { ...person, isSkipped: true };
    const offered = offer(person);
    const answer = ask(personDoubt(person, offered, nameOf));
    return {
      ...person,
      member: offered.find(({ id }) => id === answer),
      isNew: answer === AS_FORMER.value,
      isSkipped: answer === leavingOut.value,
    };
  });
  return {
    people: judged.filter(({ isSkipped }) => !isSkipped),
    skipped: judged.filter(({ isSkipped }) => isSkipped),
  };
}
