const changed = facts => club =>
  club.secretary.patch(`/members/${club.aiko.id}`, facts);

const seat = (club, role, { of = 'committee', year } = {}) =>
  club.secretary.patch(`/committees/${club.ids[of]}`, {
    year,
    members: [{ memberId: club.aiko.id, role }, { memberId: club.ben.id }],
  });

const whereChairsManage = prepare => async (club, clock) => {
  await club.secretary.patch('/club', { chairsManage: true });
  await prepare(club, clock);
};

async function chairLastYear(club, clock) {
  const now = clock.now();
  clock.set('2026-05-01T09:00:00+09:00');
  await seat(club, 'chair');
  await seat(club, 'member', { year: 2026 });
  clock.set(now);
}

/** Each makes a full club's Aiko that kind of caller. She stays on its `committee`. */
export const callers = {
  member: () => {},
  honorary: changed({ kind: 'honorary' }),
  staff: changed({ kind: 'staff' }),
  doorHelper: changed({ duties: ['door'] }),
  reader: changed({ duties: ['reports'] }),
  secretary: changed({ role: 'secretariat' }),
  clerk: changed({ role: 'secretariat', kind: 'staff' }),
  chairWithSettingOff: club => seat(club, 'chair'),
  chair: whereChairsManage(club => seat(club, 'chair')),
  viceChair: whereChairsManage(club => seat(club, 'vice')),
  chairOfAnother: whereChairsManage(club =>
    seat(club, 'chair', { of: 'spareCommittee' }),
  ),
  lastYearsChair: whereChairsManage(chairLastYear),
  nextYearsChair: whereChairsManage(club =>
    seat(club, 'chair', { year: 2027 }),
  ),
};
