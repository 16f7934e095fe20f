import { Refusal } from '../../common/Refusal.js';
import {
  codeFormSchema,
  contactFormSchema,
  handOffSchema,
  whoFormSchema,
} from '../../common/schemas/signIn.js';
import { wordsFor } from '../../common/words.js';
import {
  checkCode,
  grantSignIn,
  openHandOff,
  sendCode,
} from '../actions/signIn.js';
import { foldContact, isEmail } from '../rules/contacts.js';
import { page, redirect } from './responders.js';

// The form on which a member can put each of these right.
const formFor = {
  tooManyCodes: 'signInContact',
  codeEnded: 'signInContact',
  notAContact: 'signInContact',
  wrongCode: 'signInCode',
};

/** Gives a step the club, and its two ways on: another form, or back to the app. */
const step = handle => async call => {
  const { contact, attempt, code, memberId, ...given } =
    call.body ?? call.query;
  const handOff = { ...given, state: given.state ?? '' };
  const club = await openHandOff(call, handOff);
  const takesPhone = Boolean(call.channels.sms);

  const show = (template, facts, status) =>
    page(
      template,
      club.language,
      { club, handOff, takesPhone, contact, attempt, ...facts },
      status,
    );

  async function finish(id) {
    const grant = await grantSignIn(call, club, { attempt, memberId: id });
    const answer = new URLSearchParams({ code: grant, state: handOff.state });
    return redirect(`${handOff.redirect_uri}?${answer}`);
  }

  try {
    return await handle(call, { club, takesPhone, show, finish });
  } catch (error) {
    if (!formFor[error.code]) throw error;
    const problem = wordsFor(club.language).t(`errors.${error.code}`);
    return show(formFor[error.code], { problem }, error.status);
  }
};

export default [
  {
    route: 'GET /auth/login',
    access: 'public',
    page: true,
    query: handOffSchema,
    handle: step((_, { show }) => show('signInContact')),
  },
  {
    route: 'POST /auth/login',
    access: 'public',
    page: true,
    body: contactFormSchema,
    handle: step(async (call, { club, takesPhone, show }) => {
      const contact = foldContact(call.body.contact ?? '');
      if (!contact || !(takesPhone || isEmail(contact)))
        throw new Refusal('notAContact');
      const attempt = await sendCode(call, club, {
        contact,
        codeChallenge: call.body.code_challenge,
      });
      return show('signInCode', { attempt });
    }),
  },
  {
    route: 'POST /auth/code',
    access: 'public',
    page: true,
    body: codeFormSchema,
    handle: step(async (call, { club, show, finish }) => {
      const accounts = await checkCode(call, club, call.body);
      return accounts.length > 1
        ? show('signInWho', { accounts })
        : finish(accounts[0].id);
    }),
  },
  {
    route: 'POST /auth/member',
    access: 'public',
    page: true,
    body: whoFormSchema,
    handle: step(({ body }, { finish }) => finish(body.memberId)),
  },
];
