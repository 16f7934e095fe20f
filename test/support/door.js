export const doorOf = meeting => `/events/${meeting.id}/door`;

export const arrivalOf = (meeting, member) =>
  `/events/${meeting.id}/arrivals/${member.id}`;

export const visitorsOf = meeting => `/events/${meeting.id}/visitors`;

export const tap = (caller, meeting, member, more) =>
  caller.put(arrivalOf(meeting, member), { arrived: true, ...more });

export const whoArrived = async (club, meeting) =>
  (await club.secretary.get(doorOf(meeting))).people
    .filter(({ arrived }) => arrived)
    .map(({ name }) => name);
