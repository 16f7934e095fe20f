/** These people, with what tells each of the club's `namesakes` apart after their name. */
export function tellApart(t, namesakes, people) {
  const marks = new Map(namesakes.map(mark => [mark.memberId, mark]));
  return people.map(person => {
    const mark = marks.get(person.memberId ?? person.id);
    if (!mark) return person;
    const detail = t(`members.namesake.${mark.by}`, { value: mark.value });
    const { ownName = person.name } = person;
    const name = t('members.namesake.name', { name: ownName, detail });
    return { ...person, ownName, name };
  });
}
