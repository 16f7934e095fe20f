const FIELDS = [
  'name',
  'kana',
  'position',
  'committees',
  'phone',
  'email',
  'joinedOn',
];

/** The roster, under headings that the import reads back. It ignores the last. */
export function rosterSheet({ t }, club, members) {
  const standingOf = ({
    active,
    kind,
    role,
    exemptFromAttendance,
    hidePhone,
    hideEmail,
  }) =>
    [
      !active && t('spreadsheets.deactivated'),
      kind !== 'member' && t(`members.kind.${kind}`),
      role === 'secretariat' && t('members.role.secretariat'),
      exemptFromAttendance && t('members.exempt'),
      hidePhone && t('spreadsheets.phoneHidden'),
      hideEmail && t('spreadsheets.emailHidden'),
    ]
      .filter(Boolean)
      .join('; ');

  const rowOf = member => {
    const committees = member.committees.map(({ name }) => name).join('; ');
    const cells = { ...member, committees };
    return [...FIELDS.map(field => cells[field]), standingOf(member)];
  };

  return {
    name: t('spreadsheets.roster'),
    title: club.name,
    rows: [
      [
        ...FIELDS.map(field => t(`roster.fields.${field}`)),
        t('spreadsheets.standing'),
      ],
      ...members.map(rowOf),
    ],
  };
}
