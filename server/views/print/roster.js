import { describeKinds } from '../../../common/kindWords.js';

const lines = (...texts) => texts.filter(Boolean).join('\n');

const seatOf = (t, { name, role }) =>
  role === 'member'
    ? name
    : t('paper.roster.seat', { name, role: t(`committees.role.${role}`) });

const rowOf = ({ t, format }, member) => [
  lines(member.name, member.kana),
  lines(
    member.position,
    member.kind !== 'member' && t(`members.kind.${member.kind}`),
    ...member.committees.map(seat => seatOf(t, seat)),
  ),
  lines(!member.hidePhone && member.phone, !member.hideEmail && member.email),
  format.date(member.joinedOn),
];

/** It is made to be handed out, so it holds what every member may read, whoever prints it. */
export function describeRoster(words, club, members) {
  const { t } = words;
  const hides = members.some(
    ({ hidePhone, hideEmail }) => hidePhone || hideEmail,
  );
  return {
    title: t('spreadsheets.roster'),
    club: club.name,
    period: describeKinds(t, members),
    notes: hides ? [t('paper.roster.hidden')] : [],
    sections: [
      {
        key: 'roster',
        headings: [
          t('members.name'),
          t('paper.roster.roles'),
          t('members.contact'),
          t('members.joinedOn'),
        ],
        rows: members.map(member => rowOf(words, member)),
      },
    ],
  };
}
