import fc from 'fast-check';
import { anAudience, nameOfAudience } from '../commands.js';
import { tell } from '../messages.js';
import { clubDate, clubTime, DAY, HOUR, hoursAhead } from '../time.js';
import { meetingsOf, nameOfMeetings, someMeetings, typeFor } from './events.js';

const TIMES = ['deadlineAt', 'startsAt', 'endsAt'];

const hourOf = ({ startsAt }) => Number(clubTime(startsAt).slice(11, 13));

const movedBy = (event, gap) =>
  Object.fromEntries(TIMES.map(time => [time, event[time] + gap]));

function bodyFor({ committee, ...change }) {
  const times = TIMES.filter(time => change[time]);
  return {
    ...change,
    ...(committee !== undefined && typeFor(committee)),
    ...Object.fromEntries(times.map(time => [time, clubTime(change[time])])),
  };
}

/** An invitation still to come keeps its lead: on the start, or else on the deadline. */
function inviteAtAfter({ now }, before, after) {
  if (before.awaitsEditor || !after.inviteAt || after.inviteAt <= now)
    return now;
  return ['startsAt', 'deadlineAt']
    .map(time => before.inviteAt + after[time] - before[time])
    .find(inviteAt => inviteAt < after.deadlineAt);
}

/** An edit, where `changeOf(meeting, facts, model)` is what each meeting in scope takes. */
const anEdit = ({ given, says, changeOf, ...rest }) => ({
  ...rest,
  given: { ...someMeetings, ...given },
  says: facts => `Edit ${nameOfMeetings(facts)}: ${says(facts)}`,
  async run(model, { secretary }, facts) {
    const edits = meetingsOf(model, facts).map(meeting => ({
      meeting,
      change: changeOf(meeting, facts, model),
    }));
    await secretary.patch(`/events/${facts.event.id}`, {
      ...bodyFor(edits[0].change),
      scope: facts.scope,
    });

    const moved = [];
    for (const { meeting, change } of edits) {
      const after = { ...meeting, ...change };
      if (['place', ...TIMES].some(field => after[field] !== meeting[field]))
        moved.push(meeting);
      const keepsItsDay =
        clubDate(after.startsAt) === clubDate(meeting.startsAt);
      Object.assign(meeting, change, {
        inviteAt: inviteAtAfter(model, meeting, after),
        movedAt: keepsItsDay ? meeting.movedAt : model.now,
      });
    }
    tell(model, 'change', moved);
  },
});

export default {
  changePlace: anEdit({
    weight: 5,
    given: { place: fc.constantFrom('Town Hall', 'Room 2', 'Harbour Hotel') },
    says: ({ place }) => `at ${place}`,
    changeOf: (meeting, { event, place }) =>
      meeting.place === event.place && { place },
  }),

  changeDay: anEdit({
    weight: 3,
    given: { days: fc.constantFrom(1, 3, -1) },
    says: ({ days }) => `moved by ${days} d`,
    changeOf: (meeting, { days }) => movedBy(meeting, days * DAY),
  }),

  changeHour: anEdit({
    weight: 2,
    given: { hour: fc.constantFrom(18, 12, 7) },
    says: ({ hour }) => `at ${hour}:00`,
    changeOf: (meeting, { event, hour }) =>
      hourOf(meeting) === hourOf(event) &&
      movedBy(meeting, (hour - hourOf(event)) * HOUR),
  }),

  changeDeadline: anEdit({
    weight: 2,
    given: { scope: fc.constant('one'), hours: fc.constantFrom(72, 12, 0) },
    says: ({ hours }) => `replies close in ${hours} h, or at its start`,
    changeOf: ({ startsAt }, { hours }, model) => ({
      deadlineAt: Math.min(hoursAhead(model, hours), startsAt),
    }),
  }),

  changeAudience: anEdit({
    weight: 4,
    given: { committee: anAudience },
    says: ({ committee }) => `for ${nameOfAudience(committee)}`,
    changeOf: (meeting, { event, committee }) =>
      meeting.committee === event.committee && { committee },
  }),

  changeAgenda: anEdit({
    weight: 1,
    says: () => 'a new agenda',
    changeOf: (meeting, facts, { now }) => ({
      agenda: `As of ${clubTime(now)}`,
    }),
  }),

  expectSilent: anEdit({
    weight: 1,
    given: { scope: fc.constant('one') },
    says: () => 'those who say nothing are expected',
    changeOf: () => ({ expectSilent: true }),
  }),

  inviteAtOnce: anEdit({
    weight: 1,
    says: () => 'no invitation time',
    changeOf: (meeting, { event }) => meeting === event && { inviteAt: null },
  }),
};
