import { mostly } from './cells.js';

/** 1, 2, 3, perhaps starting again. Rows may have been deleted, unless it says "Member". */
export function countsRows(values, numbersMembers) {
  const numbers = values.map(Number).filter(Number.isInteger);
  const follows = (number, i) =>
    number === 1 || [0, 1].includes(number - numbers[i - 1]);
  return (
    numbers.length * 2 > values.length &&
    numbers[0] === 1 &&
    (numbersMembers ? numbers.every(follows) : mostly(numbers, follows))
  );
}

/**
 * Gives the test of whether one of a file's `people` is surely the member who holds their number.
 * If they have another member's name, or the holder is listed too, it is a slip or a renumbering.
 */
export function numberTruster(people, members, keyOf) {
  const nameOf = ({ name }) => keyOf(name);
  const [inFile, inClub] = [people, members].map(
    all => new Set(all.map(nameOf)),
  );
  return (person, holder) =>
    nameOf(person) === nameOf(holder) ||
    !(inClub.has(nameOf(person)) || inFile.has(nameOf(holder)));
}
