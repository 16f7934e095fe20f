import { jsonRows } from './fragments.js';

const SELECT_COMMITTEES = `
  select k.id, k.name, k.sort_order as "sortOrder", ${jsonRows(`
    select m.id as "memberId", m.name, seat.role
    from committee_memberships seat join members m on m.id = seat.member_id
    where seat.committee_id = k.id and m.active
    order by array_position(array['chair', 'vice', 'member'], seat.role), m.sort_key`)} as members
  from committees k where k.club_id = $club`;

export const listCommittees = db =>
  db.many(`${SELECT_COMMITTEES} order by k.sort_order, k.name`);

export const findCommittee = (db, id) =>
  db.one(`${SELECT_COMMITTEES} and k.id = $id`, { id });
