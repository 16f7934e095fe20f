import { foldTyped } from './folding.js';

// Up to the first word, so that an extension or a second number is not dialled.
const FIRST_NUMBER = /\+?\d[\d().‐‑–—―−ー-]*/;

export const callLink = phone =>
  `tel:${FIRST_NUMBER.exec(foldTyped(phone))[0].replace(/[^+\d]/g, '')}`;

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
    phone && { kind: 'phone', text: phone, link: callLink(phone) },
    email && { kind: 'email', text: email, link: mailLink(email) },
  ].filter(Boolean);
