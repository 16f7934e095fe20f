/** These people, with what tells each of the club's `namesakes` apart after their name. */
export function tellApart({ t, format }, namesakes, people) {
  const marks = new Map(namesakes.map(mark => [mark.memberId, mark]));
  return people.map(person => {
    const mark = marks.get(person.memberId ?? person.id);
    if (!mark) return person;
    const value = mark.by === 'joinedOn' ? format.date(mark.value) : mark.value;
    const detail = t(`members.namesake.${mark.by}`, { value });
    const { ownName = person.name } = person;
    const name = t('members.namesake.name', { name: ownName, detail });
    return { ...person, ownName, name };
  });
}
