import { wordsFor } from '../../common/words.js';

export function codeMail({ club, member, code, minutes }) {
  const { t } = wordsFor(member.language);
  return {
    to: member.email,
    subject: t('signIn.mailSubject', { club: club.name }),
    text: t('signIn.mailText', { club: club.name, code, minutes }),
  };
}

export const codeSms = ({ club, member, code, minutes }) => ({
  to: member.phone,
  text: wordsFor(member.language).t('signIn.smsText', {
    club: club.name,
    code,
    minutes,
  }),
});
