import { isDate } from '../../../common/schemas/fields.js';
import { kinds } from '../../../common/schemas/members.js';
import { languages, wordsFor } from '../../../common/words.js';

// Tsudoi's own roster file. The export writes it and the import reads it by these tables.

/** The club's own fields follow these. */
export const EXPORTED_FIELDS = [
  'name',
  'kana',
  'position',
  'committees',
  'phone',
  'email',
  'joinedOn',
  'status',
  'leftOn',
  'memberNumber',
  'perfectSince',
  'periods',
  'leaves',
];
// The files of 1.0.0 end at the status.
const EARLIEST_FIELDS = EXPORTED_FIELDS.slice(0, 8);

/** The words of its status column, and the facts that each stands for. */
export const STATUS_WORDS = {
  'spreadsheets.deactivated': { active: false },
  'members.kind.honorary': { kind: 'honorary' },
  'members.kind.staff': { kind: 'staff' },
  'members.role.secretariat': { role: 'secretariat' },
  'duties.name.door': { duty: 'door' },
  'duties.name.reports': { duty: 'reports' },
  'members.exempt': { exemptFromAttendance: true },
  'members.usuallyAbsent': { usuallyAbsent: true },
  'spreadsheets.phoneHidden': { hidePhone: true },
  'spreadsheets.emailHidden': { hideEmail: true },
};

const byWords = entries =>
  new Map(
    languages.flatMap(language =>
      entries.map(([key, meaning]) => [wordsFor(language).t(key), meaning]),
    ),
  );

const FIELDS = byWords(
  EXPORTED_FIELDS.map(field => [`roster.fields.${field}`, field]),
);
const KINDS = byWords(kinds.map(kind => [`members.kind.${kind}`, kind]));

export const exportedStatuses = byWords(Object.entries(STATUS_WORDS));

/** Whether these headings are those of an export, by this release or any earlier one. */
export const isExport = (headings, fields = EARLIEST_FIELDS) =>
  fields.every((field, i) => FIELDS.get(headings[i]) === field);

const UNKNOWN = '?';

/** A person's periods, where joining and leaving dates do not tell them all. */
export function writePeriods(t, periods) {
  const [first, ...later] = periods;
  const hasNoDays = !first.endUnknown && first.to < first.from;
  if (later.length === 0 && !hasNoDays) return null;
  return periods
    .map(({ kind, from, to, endUnknown }) =>
      [from, '–', endUnknown ? UNKNOWN : to, t(`members.kind.${kind}`)]
        .filter(Boolean)
        .join(' '),
    )
    .join('; ');
}

export const PERIOD = /^(\d{4}-\d\d-\d\d) – (?:([\d-]{10}|\?) )?(.+)/;

function readPeriod(text) {
  const [, from, to = null, kind] = PERIOD.exec(text.trim()) ?? [];
  const endUnknown = to === UNKNOWN;
  return {
    kind: KINDS.get(kind),
    from,
    to: endUnknown ? '-infinity' : to,
    endUnknown,
  };
}

const isSound = ({ kind, from, to, endUnknown }, i, { [i + 1]: next }) =>
  kind &&
  isDate(from) &&
  (to === null || endUnknown || isDate(to)) &&
  (!next || (to !== null && to < next.from && from < next.from));

/** The periods that `writePeriods` wrote, or nothing if they are no longer sound. */
export function readPeriods(text, most) {
  const periods = text.split(';', most + 1).map(readPeriod);
  return periods.length <= most && periods.every(isSound) ? periods : undefined;
}

export const writeLeaves = leaves =>
  leaves.map(({ from, to }) => `${from} – ${to}`).join('; ') || null;

/** The leave that `writeLeaves` wrote, or nothing if it is no longer sound. */
export function readLeaves(text) {
  const leaves = text.split(';').map(leave => {
    const [, from, to] = /^(\S+) – (\S+)$/.exec(leave.trim()) ?? [];
    return { from, to };
  });
  const isPeriod = ({ from, to }) => isDate(from) && isDate(to) && from <= to;
  return leaves.every(isPeriod) ? leaves : undefined;
}
