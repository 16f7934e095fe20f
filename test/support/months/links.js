import { occasionsOf } from './model.js';

/** Ends someone's personal links. The invitations that they came with are owed again. */
export function endLinks(model, person) {
  for (const link of [...model.links, ...model.pollLinks])
    if (link.person === person) link.ended = true;
  for (const { asked } of occasionsOf(model))
    if (asked.has(person)) asked.set(person, null);
}
