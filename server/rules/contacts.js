import { foldTyped } from '../../common/folding.js';
import { phoneNumbersOf } from '../../common/phones.js';
import { isSecretary } from '../../common/membership.js';

export const isEmail = contact => contact.includes('@');

/** An e-mail address or a phone number, in the one form that is compared. */
export function foldContact(typed) {
  const contact = foldTyped(typed);
  return isEmail(contact) ? contact : (phoneNumbersOf(typed)[0]?.digits ?? '');
}

/** Someone's address and each of their numbers, in that form. */
export const contactsOf = ({ email, phone }) => [
  ...(email ? [email] : []),
  ...phoneNumbersOf(phone).map(({ digits }) => digits),
];

/** Whom a contact may sign in as. A shared one never opens the secretariat. */
export function accountsOf(contact, members) {
  const holders = members.filter(member =>
    contactsOf(member).includes(contact),
  );
  const shared = holders.length > 1;
  return holders
    .filter(member => member.active && !(shared && isSecretary(member)))
    .map(member => ({ ...member, shared }));
}

/**
 * The first secretariat account that lacks an e-mail address of its own, among
 * a club's members as they would be after a change.
 */
export function exposedSecretariat(members) {
  const holders = new Map();
  members.forEach(({ email }) =>
    holders.set(email, (holders.get(email) ?? 0) + 1),
  );
  return members
    .filter(isSecretary)
    .find(({ email }) => !email || holders.get(email) > 1);
}
