import { APP_PATH, signedInCookie } from '../../common/addresses.js';
import { Refusal } from '../../common/Refusal.js';
import {
  codeFormSchema,
  contactFormSchema,
  firstPageSchema,
  laterPageSchema,
  nextFormSchema,
  whoFormSchema,
} from '../../common/schemas/signIn.js';
import { wordsFor } from '../../common/words.js';
import {
  checkCode,
  findVisit,
  grantSignIn,
  openHandOff,
  openProof,
  sendCode,
} from '../actions/signIn.js';
import { newAttempt, visitKey } from '../rules/attempts.js';
import { foldContact, isEmail } from '../rules/contacts.js';
import { accountChoices } from '../views/signIn.js';
import { page, redirect, withBriefCookie } from './responders.js';

// A refused address comes back in a cookie, since a URL is kept in histories and logs.
const typedCookie = attempt => `typed.${attempt}`;

const contactForm = {
  path: '/auth/login',
  template: 'signInContact',
  facts: async (call, { attempt, contact }) => ({
    takesPhone: Boolean(call.channels.sms),
    contact:
      contact ??
      call.cookies[typedCookie(attempt)] ??
      (attempt && (await findVisit(call, attempt))?.contact),
  }),
};

const codeForm = {
  path: '/auth/code',
  template: 'signInCode',
  async facts(call, { attempt }) {
    const visit = await findVisit(call, attempt);
    // A post has its own outcome to tell. A page opened again has only this.
    if (!visit || !(call.body || visit.live)) throw new Refusal('codeEnded');
    return { contact: visit.contact, attempt: newAttempt(attempt) };
  },
};

const whoForm = {
  path: '/auth/member',
  template: 'signInWho',
  async facts(call, { attempt }) {
    const { accounts } = await openProof(call, attempt);
    return { attempt, accounts: accountChoices(call.words, accounts) };
  },
};

// The form on which a member can put each of these right.
const formFor = new Map([
  ['tooManyCodes', contactForm],
  ['codeEnded', contactForm],
  ['notAContact', contactForm],
  ['useEarlierCode', codeForm],
  ['wrongCode', codeForm],
]);

/**
 * A form's button asks for the next form at its own address, so that Back and
 * reload post nothing. A program that sends only the fields gets it at once.
 */
async function show(call, form, state, status) {
  const { query, db, handOff } = call;
  if (query.next === 'redirect') {
    const { contact, ...fields } = state;
    const onward = redirect(form.path, { ...handOff, ...fields });
    return contact
      ? withBriefCookie(onward, typedCookie(state.attempt), contact)
      : onward;
  }

  const { club } = db;
  const { language, t } = call.words;
  const problem = formFor.has(state.problem) && t(`errors.${state.problem}`);
  const facts = { club, handOff, problem, ...(await form.facts(call, state)) };
  return page(form.template, language, facts, status);
}

/** Answers a refusal with the form for it, which keeps what `state` holds. */
function showRefusal(call, error, state) {
  if (!formFor.has(error.code)) throw error;
  const form = formFor.get(error.code);
  return show(call, form, { ...state, problem: error.code }, error.status);
}

async function returnToApp(call, proof, memberId) {
  const { redirect_uri: address, state } = call.handOff;
  const code = await grantSignIn(call, proof, memberId);
  return redirect(address, { code, state });
}

/** Adds the app's `handOff` and its club's `db` to a step's call. */
const step = handle => async given => {
  const input = given.body ?? given.query;
  const language = given.askedLanguage;
  const handOff = {
    club: input.club,
    redirect_uri: input.redirect_uri,
    code_challenge: input.code_challenge,
    state: input.state ?? '',
    ...(language && { language }),
  };
  const club = await openHandOff(given, handOff);
  if (signedInCookie(handOff.state) in given.cookies)
    return redirect(new URL(`${APP_PATH}/`, handOff.redirect_uri).href);

  const call = {
    ...given,
    handOff,
    db: given.database.forClub(club),
    words: wordsFor(language ?? club.language),
  };
  return handle(call, input).catch(error =>
    showRefusal(call, error, { attempt: input.attempt }),
  );
};

const pageRoute = (form, query) => ({
  route: `GET ${form.path}`,
  access: 'public',
  page: true,
  query,
  handle: step((call, state) => show(call, form, state)),
});

export default [
  pageRoute(contactForm, firstPageSchema),
  {
    route: 'POST /auth/login',
    access: 'public',
    noHistory: 'Signing in changes no record',
    page: true,
    query: nextFormSchema,
    body: contactFormSchema,
    handle: step(async (call, { contact: typed }) => {
      const contact = foldContact(typed ?? '');
      const codeChallenge = call.handOff.code_challenge;
      const attempt = visitKey(codeChallenge, contact);
      try {
        if (!contact || !(call.channels.sms || isEmail(contact)))
          throw new Refusal('notAContact');
        await sendCode(call, { attempt, contact, codeChallenge });
      } catch (error) {
        return showRefusal(call, error, { attempt, contact: typed });
      }
      return show(call, codeForm, { attempt });
    }),
  },
  pageRoute(codeForm, laterPageSchema),
  {
    route: 'POST /auth/code',
    access: 'public',
    noHistory: 'Signing in changes no record',
    page: true,
    query: nextFormSchema,
    body: codeFormSchema,
    handle: step(async (call, { attempt, code }) => {
      await checkCode(call, { attempt, code });
      const proof = await openProof(call, attempt);
      return proof.accounts.length > 1
        ? show(call, whoForm, { attempt })
        : returnToApp(call, proof, proof.accounts[0].id);
    }),
  },
  pageRoute(whoForm, laterPageSchema),
  {
    route: 'POST /auth/member',
    access: 'public',
    noHistory: 'Signing in changes no record',
    page: true,
    query: nextFormSchema,
    body: whoFormSchema,
    handle: step(async (call, { attempt, memberId }) =>
      returnToApp(call, await openProof(call, attempt), memberId),
    ),
  },
];
