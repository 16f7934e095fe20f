/** A poll with three dates, which closes a week after the test clock's start. */
export const aPoll = (facts = {}) => ({
  title: 'Spring dinner',
  closesAt: '2027-04-12T17:00',
  candidates: ['2027-04-20T18:30', '2027-04-21T18:30', '2027-04-27T18:30'].map(
    startsAt => ({ startsAt }),
  ),
  ...facts,
});

/** The body that gives a poll's dates these marks, in order. Null leaves one blank. */
export const marking = ({ candidates }, ...marks) => ({
  answers: marks
    .map((given, i) => ({ candidateId: candidates[i].id, mark: given }))
    .filter(answer => answer.mark),
});

/** The same as the poll page sends them, when it had `shown` these. */
export const pollForm = (marks, shown = []) =>
  new URLSearchParams(
    Object.entries({ mark: marks, shown })
      .flatMap(([name, list]) => list.map((value, n) => [name + n, value]))
      .filter(([, value]) => value),
  );

export const fixDate = (secretary, poll, index) =>
  secretary.post(`/polls/${poll.id}/fix`, {
    candidateId: poll.candidates[index].id,
  });

export const dateCard = (page, day) => page.getByRole('group', { name: day });

export const mark = (page, day, name) =>
  dateCard(page, day).getByRole('radio', { name });
