import { excerpt, mostly } from '../tables/cells.js';
import { PERIOD } from './exported.js';
import { statusIn } from './statusWords.js';

const OFFICE =
  /^(副|直前|次期)?(会長|幹事|会計|理事|監事|監査|書記|顧問|会員)|委員|^saa$|president|secretary|treasurer|chair|sergeant|member/i;
const ADDRESS = /@/;
const DIGITS = /^\D*(\d\D*){7,}$/;
const PERSON = /^(?!(yes|no|true|false|active)$)[^\d@]{2,}$/i;
const DATED = /\d\D+\d|\d{5}/;
const STATUS = { test: statusIn };

const NAMING = 'name mei contact';
const REACHING = 'contact mobile home work office spare';
const DATING = 'date club rotary';

/**
 * A heading is the field of the first rule that it fits. It must have each meaning
 * in `needs`, and none but those in `may` besides: that, and no list of bad words,
 * is what keeps out "Spouse e-mail", "Home fax" and "E-mail type". Where the words
 * leave doubt, most of the column's cells must look like `holds`.
 */
const RULES = [
  { field: 'kana', needs: 'kana family given|mei', may: NAMING },
  { field: 'familyKana', needs: 'kana family', may: NAMING },
  { field: 'familyKana', needs: 'familyKana', may: 'kana family name' },
  { field: 'givenKana', needs: 'kana given|mei', may: NAMING },
  { field: 'givenKana', needs: 'givenKana', may: 'kana mei name' },
  { field: 'kana', needs: 'kana', may: 'name full' },
  { field: 'name', needs: 'family given|mei', may: `${NAMING} full middle` },
  { field: 'familyName', needs: 'family', may: 'name' },
  { field: 'familyName', needs: 'family name contact' },
  { field: 'name', needs: 'full', may: NAMING, holds: PERSON },
  { field: 'givenName', needs: 'given|mei', may: 'name' },
  { field: 'givenName', needs: 'given name contact' },
  { field: 'middleName', needs: 'middle', may: `${NAMING} initial` },
  { field: 'suffix', needs: 'suffix', may: NAMING },
  { field: 'name', needs: 'name', may: 'full contact' },
  { field: 'email', needs: 'email', may: `address id ${REACHING}` },
  { field: 'phone', needs: 'phone|mobile', may: `number ${REACHING}` },
  // "Preferred phone" may hold the number, or only the word "Home".
  {
    field: 'email',
    needs: 'email|address|contact',
    may: `preferred phone ${REACHING}`,
    holds: ADDRESS,
  },
  {
    field: 'phone',
    needs: 'phone|mobile|contact',
    may: `preferred number ${REACHING}`,
    holds: DIGITS,
  },
  // At work, they serve for those who have no other.
  { field: 'email', needs: 'company email', may: 'address', holds: ADDRESS },
  { field: 'phone', needs: 'company phone', may: 'number', holds: DIGITS },
  { field: 'seatRole', needs: 'committee position|title' },
  { field: 'committees', needs: 'committee', may: 'name mei club' },
  {
    field: 'position',
    needs: 'position',
    may: 'name mei club title office rotary',
  },
  { field: 'position', needs: 'club title|office' },
  { field: 'position', needs: 'title|office', holds: OFFICE },
  { field: 'joinedOn', needs: 'join', may: DATING },
  { field: 'joinedOn', needs: 'start date', may: DATING },
  { field: 'leftOn', needs: 'left date', may: DATING },
  { field: 'leftOn', needs: 'left', may: DATING, holds: DATED },
  {
    field: 'status',
    needs: 'status|active|left|honorary',
    may: 'type club rotary',
  },
  { field: 'status', needs: 'type member|membership' },
  { field: 'status', needs: 'type|membership', holds: STATUS },
  { field: 'exempt', needs: 'exempt', may: 'attendance status' },
  { field: 'perfectSince', needs: 'perfect years|join', may: 'attendance' },
  { field: 'perfectSince', needs: 'perfect', may: 'attendance', holds: /\d/ },
  { field: 'periods', needs: 'history', may: 'active', holds: PERIOD },
  {
    field: 'memberNumber',
    needs: 'number|id member|membership|rotary',
    may: 'club',
  },
  { field: 'name', needs: 'member', holds: PERSON },
].map(({ needs, may = '', ...rule }) => ({
  ...rule,
  needs: needs.split(' ').map(either => either.split('|')),
  allows: new Set(`${needs} ${may} member membership aside`.split(/[ |]/)),
}));

export const areOffices = values => mostly(values, value => OFFICE.test(value));

/** The field that a heading's `meanings` name, given the column's filled cells. */
export const fieldOf = (meanings, values = []) =>
  RULES.find(
    ({ needs, allows, holds }) =>
      needs.every(either => either.some(one => meanings.includes(one))) &&
      meanings.every(meaning => allows.has(meaning)) &&
      (!holds || mostly(values, value => holds.test(excerpt(value)))),
  )?.field ?? 'ignored';

const GUESSES = [
  {
    field: 'memberNumber',
    only: ['number', 'id'],
    holds: /^[a-z-]{0,4}\d{1,9}$/i,
  },
  { field: 'leftOn', has: 'end', holds: DATED },
  { field: 'leftOn', has: 'left', holds: DATED },
  { field: 'email', holds: /^\S+@\S+$/ },
  {
    field: 'phone',
    holds: /^(?!\d{4}[-.]\d\d[-.]\d\d\b)[+(]*(\d[ ().-]{0,2}){10,13}$/,
  },
  { field: 'joinedOn', holds: /^\D{0,2}\d{1,4}[-/.年]\d\d?[-/.月]\d{1,4}日?$/ },
];

/** What a column that names no field looks like. That is worth a question, and no more. */
export const likelyFieldOf = (meanings, values) =>
  GUESSES.find(
    ({ only, has, holds }) =>
      (!has || meanings.includes(has)) &&
      (!only ||
        (meanings.length > 0 && meanings.every(one => only.includes(one)))) &&
      mostly(values, value => holds.test(excerpt(value))),
  )?.field;

const PREFERENCE = {
  preferred: 2,
  club: 2,
  name: 1,
  contact: -1,
  aside: -1,
  rotary: -1,
  work: -2,
  office: -2,
  title: -2,
  start: -3,
  spare: -3,
  company: -4,
};

/** Of two columns for one field, the more preferred is read first. */
export const preferenceOf = ({ field, meanings }) =>
  meanings.reduce(
    (sum, meaning) => sum + (PREFERENCE[meaning] ?? 0),
    field === 'phone' && meanings.includes('mobile') ? 1 : 0,
  );
