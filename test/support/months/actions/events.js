import assert from 'node:assert/strict';
import fc from 'fast-check';
import { anAudience, nameOfAudience, oneOf } from '../commands.js';
import { remind, tell } from '../messages.js';
import { anEvent, comingEvents, isOpen } from '../model.js';
import { clubDate, clubTime, DAY, HOUR, hoursAhead } from '../time.js';

const MEETINGS = 3;

const nextName = ({ events, deleted }) =>
  `Event ${events.length + deleted.length + 1}`;

export const typeFor = committee => ({
  type: committee ? 'committee' : 'regular_meeting',
  committeeId: committee?.id ?? null,
});

/** The facts that say which meetings an edit or a cancellation is for. */
export const someMeetings = {
  event: oneOf(comingEvents),
  scope: oneOf((model, { event }) =>
    event.seriesId ? ['one', 'following'] : ['one'],
  ),
};

export const nameOfMeetings = ({ event, scope }) =>
  scope === 'one' ? event.name : `${event.name} and following`;

export const meetingsOf = (model, { event, scope }) => [
  event,
  ...comingEvents(model).filter(
    ({ seriesId, startsAt }) =>
      scope === 'following' &&
      seriesId === event.seriesId &&
      startsAt > event.startsAt,
  ),
];

export default {
  createEvent: {
    weight: 5,
    given: {
      committee: anAudience,
      invitesIn: fc.constantFrom(0, 1, 24, 72),
      openFor: fc.constantFrom(96, 50, 30, 3),
    },
    says: ({ committee, invitesIn, openFor }) =>
      `A new event for ${nameOfAudience(committee)} invites in ${invitesIn} h, and is open for ${openFor} h`,
    async run(model, { secretary }, { committee, invitesIn, openFor }) {
      const title = nextName(model);
      const inviteAt = invitesIn ? hoursAhead(model, invitesIn) : model.now;
      const deadlineAt = hoursAhead(model, invitesIn + openFor);
      const startsAt = deadlineAt + DAY;
      const endsAt = startsAt + HOUR;
      const { id } = await secretary.post('/events', {
        ...typeFor(committee),
        title,
        inviteAt: invitesIn ? clubTime(inviteAt) : null,
        deadlineAt: clubTime(deadlineAt),
        startsAt: clubTime(startsAt),
        endsAt: clubTime(endsAt),
      });
      const times = { inviteAt, deadlineAt, startsAt, endsAt };
      model.events.push(
        anEvent({ id, title, name: title, committee, ...times }),
      );
    },
  },

  createSeries: {
    weight: 2,
    given: {
      committee: anAudience,
      daysAway: fc.constantFrom(3, 1, 8),
      inviteDaysBefore: fc.constantFrom(7, 2, 14),
    },
    says: ({ committee, daysAway, inviteDaysBefore }) =>
      `A weekly series for ${nameOfAudience(committee)} starts in ${daysAway} days, and invites ${inviteDaysBefore} days ahead`,
    async run(model, { secretary }, { committee, daysAway, inviteDaysBefore }) {
      const dateIn = days => clubDate(model.now + days * DAY);
      const from = dateIn(daysAway);
      const shared = { title: 'Weekly lunch', place: 'Harbour Hotel' };
      const series = await secretary.post('/event-series', {
        ...typeFor(committee),
        ...shared,
        from,
        until: dateIn(daysAway + 7 * (MEETINGS - 1)),
        weekday: new Date(from).getUTCDay() || 7,
        startTime: '12:00',
        endTime: '13:00',
        deadlineHoursBefore: 24,
        inviteDaysBefore,
      });
      assert.equal(series.events.length, MEETINGS);
      series.events.forEach(({ id }, week) => {
        const startsAt = Date.parse(`${from}T12:00+09:00`) + week * 7 * DAY;
        model.events.push(
          anEvent({
            ...shared,
            id,
            name: nextName(model),
            seriesId: series.id,
            committee,
            inviteAt: startsAt - inviteDaysBefore * DAY,
            deadlineAt: startsAt - DAY,
            startsAt,
            endsAt: startsAt + HOUR,
          }),
        );
      });
    },
  },

  remindNow: {
    weight: 2,
    given: {
      event: oneOf(model =>
        model.events.filter(event => event.invitedAt && isOpen(model, event)),
      ),
    },
    says: ({ event }) => `The secretary reminds of ${event.name}`,
    async run(model, { secretary }, { event }) {
      await secretary.post(`/events/${event.id}/remind`);
      remind(model, event);
    },
  },

  cancel: {
    weight: 2,
    given: someMeetings,
    says: facts => `Cancel ${nameOfMeetings(facts)}`,
    async run(model, { secretary }, { event, scope }) {
      await secretary.post(`/events/${event.id}/cancel`, { scope });
      const meetings = meetingsOf(model, { event, scope });
      for (const meeting of meetings)
        Object.assign(meeting, { ended: true, cancelledAt: model.now });
      tell(model, 'cancellation', meetings);
    },
  },
};
