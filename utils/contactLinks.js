import { foldTyped } from '../common/folding.js';

// Up to the first word, so that an extension or a second number is not dialled.
const FIRST_NUMBER = /\+?\d[\d().‐‑–—―−ー-]*/;

export const callLink = phone =>
  `tel:${FIRST_NUMBER.exec(foldTyped(phone))[0].replace(/[^+\d]/g, '')}`;

export const mailLink = email =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
