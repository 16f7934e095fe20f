/**
 * Why a member's row of a report differs from what they add to the club's rate:
 * for each of `exempt` and `honorary` that held, at how many `times` `of` their
 * meetings. `throughout` is at all of them.
 */
export function exceptionsOf(member) {
  const of = member.present + member.absent + member.excused;
  return [
    { reason: 'exempt', times: member.timesExempt },
    { reason: 'honorary', times: member.timesHonorary },
  ]
    .filter(({ reason }) => member[reason])
    .map(({ reason, times = of }) => ({
      reason,
      times,
      of,
      throughout: times === of,
    }));
}
