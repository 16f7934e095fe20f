/** Ends someone's reply links. The invitations that they came with are owed again. */
export function endLinks({ links, events }, person) {
  for (const link of links) if (link.person === person) link.ended = true;
  for (const { asked } of events)
    if (asked.has(person)) asked.set(person, null);
}
