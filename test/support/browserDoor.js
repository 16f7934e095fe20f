export const tile = (page, name) =>
  page.getByRole('checkbox', { name: new RegExp(`^${name}\\b`) });

/** A meeting about to start, with a helper and three members. Aiko and Ben are expected. */
export async function meetingDay({ clock }, club) {
  const helper = await club.addMember('Hana', { duties: ['door'] });
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  const chie = await club.addMember('Chie', { kana: 'ヨシダ' });
  const meeting = await club.addMeeting();
  const reply = `/events/${meeting.id}/response`;
  await aiko.put(reply, { answer: 'attend', guests: 2 });
  await ben.put(reply, { answer: 'attend' });
  clock.set('2027-04-13T12:30:00+09:00');
  return {
    helper,
    aiko,
    ben,
    chie,
    meeting,
    path: `events/${meeting.id}/door`,
  };
}
