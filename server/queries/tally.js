import { isFor } from './fragments.js';

const listOf = condition =>
  `coalesce(array_to_json(array_agg(entry) filter (where ${condition})), '[]')`;

/** The audience of `events e` by answer. "No reply" is derived, never stored. */
export const TALLY = `(
  select json_build_object(
    'attending', ${listOf(`answer = 'attend'`)},
    'absent', ${listOf(`answer = 'absent'`)},
    'noReply', ${listOf('answer is null')},
    'guests', coalesce(sum(guests), 0),
    'headCount', count(*) filter (where answer = 'attend') + coalesce(sum(guests), 0))
  from (
    select m.id as "memberId", m.name, r.answer, r.via, r.comment, r.guests,
      r.answered_at as "answeredAt"
    from members m
    left join responses r on r.event_id = e.id and r.member_id = m.id
    where m.club_id = $club and m.active and ${isFor('e.committee_id', 'm.id')}
    order by m.sort_key, m.id
  ) entry)`;
