import { limits } from '../common/limits.js';

/** A tap waits until it has the server's `outcome`, or its `refusal`. */
export const isWaiting = ({ outcome, refusal }) => !outcome && !refusal;

/** Someone on the door's list, as a tap that the list does not know of leaves them. */
export const afterTap = (person, { arrived, time, outcome }) => ({
  ...person,
  ...(outcome ?? { arrived, arrivedAt: time, arrivedVia: 'door', waits: true }),
});

export const idsToCome = people =>
  people
    .filter(({ expected, arrived }) => expected && !arrived)
    .map(({ memberId }) => memberId);

export const countsOf = people => ({
  arrived: people.filter(({ arrived }) => arrived).length,
  toCome: idsToCome(people).length,
});

/**
 * What a tap says of the `unsent` one that it replaces, which may have got through. A slip
 * that is taken back must not undo an arrival that another device has saved.
 */
export const following = (unsent, arrived) =>
  unsent
    ? {
        replaces: [...unsent.replaces, unsent.id].slice(-limits.replacedTaps),
        wasHere: unsent.wasHere,
        takesBack: !arrived && !unsent.wasHere,
      }
    : { replaces: [], wasHere: !arrived, takesBack: false };
