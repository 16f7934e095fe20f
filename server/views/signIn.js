import { tellApart } from '../../common/namesakes.js';
import { phoneNumbersOf } from '../../common/phones.js';
import { wordsFor } from '../../common/words.js';
import { namesakesAmong } from '../rules/namesakes.js';
import { render } from './render.js';

export function codeMail({ club, member, code, minutes }) {
  const { t } = wordsFor(member.language);
  const text = t('signIn.mailText', { club: club.name, code, minutes });
  return {
    to: member.email,
    subject: t('signIn.mailSubject', { club: club.name }),
    text,
    html: render('codeMail', member.language, { club, code, text }),
  };
}

export const codeSms = ({ club, member, code, minutes }, contact) => ({
  to: phoneNumbersOf(member.phone).find(({ digits }) => digits === contact)
    .number,
  text: wordsFor(member.language).t('signIn.smsText', {
    club: club.name,
    code,
    minutes,
  }),
});

/** Those who share an address may share a name too. */
export function accountChoices(words, accounts) {
  const people = accounts.map(({ email, phone, ...person }) => person);
  return tellApart(words, namesakesAmong(people), people);
}
