import { phoneNumbersOf } from './phones.js';

/** Each number in a phone field, as `{text, link}`. */
export const callLinks = phone =>
  phoneNumbersOf(phone).map(({ text, number, digits }) => ({
    text,
    link: `tel:${number.includes('+') ? '+' : ''}${digits}`,
  }));

export const mailLink = email =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

/**
 * The ways to a club's secretariat, each as `{kind, text, link}`. A club has
 * `replyTo`, which may be a member's own address, only where a member is reading.
 */
export const officeContactsOf = ({
  officePhone: phone,
  officeEmail,
  replyTo: email = officeEmail,
}) =>
  [
    ...callLinks(phone).map(call => ({ kind: 'phone', ...call })),
    email && { kind: 'email', text: email, link: mailLink(email) },
  ].filter(Boolean);
