// The server sends by these rules and words, and the app counts and previews by them.

const GROUPS = {
  unwelcomed: ({ standing, welcomedAt }) =>
    standing !== 'signedIn' && !welcomedAt,
  unheard: ({ standing }) => standing === 'unheard',
};

export const welcomeGroups = Object.keys(GROUPS);

export const takesMail = ({ mailProblem }) =>
  !['noAddress', 'mailOff'].includes(mailProblem);

/** Those of a group whom a welcome would go to now. */
export const dueWelcome = (people, group) =>
  people.filter(
    person => GROUPS[group](person) && takesMail(person) && !person.onItsWay,
  );

/** The steps quote each button by its own label. */
export const welcomeLetter = (t, club) => ({
  headline: t('welcome.mail.headline'),
  lead: [t('welcome.mail.what', { club }), t('welcome.mail.byMail')],
  text: t('welcome.mail.steps', {
    open: t('delivery.openApp'),
    signIn: t('signIn.title'),
    sendCode: t('signIn.sendCode'),
  }),
});
