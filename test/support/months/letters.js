import assert from 'node:assert/strict';
import { wordsFor } from '../../../common/words.js';
import { pollLinkIn, replyLinkIn } from '../mail.js';
import { WELCOME } from './messages.js';
import { occasionsOf } from './model.js';

const { t } = wordsFor('en');

const KIND_BY_HEADLINE = {
  invitation: 'invitation',
  poll: 'invitation',
  reminder: 'reminder',
  change: 'change',
  questions: 'questions',
  cancellation: 'cancellation',
  restoration: 'restoration',
  withdrawal: 'withdrawal',
  pollWithdrawal: 'withdrawal',
};

const headlineIn = (subject, { title }) =>
  Object.keys(KIND_BY_HEADLINE).find(key =>
    subject
      .replace(/ No\. \d+/, '')
      .endsWith(`: ${t(`delivery.headline.${key}`, { title })}`),
  );

/**
 * A mail as its reader understands it. With no link to tell them apart, it may be
 * `about` any of the occasions that share its title.
 */
export function readLetter(model, mail) {
  const { to, subject, text } = mail;
  const person = model.people.find(({ name }) =>
    text.startsWith(t('delivery.greeting', { name })),
  );
  if (subject.endsWith(t('welcome.mail.headline')))
    return { to, subject, person, kind: 'welcome', about: [WELCOME] };

  const notice = model.notices.find(({ id }) => text.includes(id));
  const named = notice
    ? [notice]
    : [...occasionsOf(model), ...model.deleted].filter(one =>
        headlineIn(subject, one),
      );
  const linked = named.filter(({ id }) => text.includes(id));
  assert(named.length > 0, `${to} got "${subject}", which means nothing`);
  return {
    to,
    subject,
    about: linked.length > 0 ? linked : named,
    kind: notice ? 'notice' : KIND_BY_HEADLINE[headlineIn(subject, named[0])],
    person,
    laterToo: /later meeting/.test(text),
    replyLink: replyLinkIn(mail),
    pollLink: pollLinkIn(mail),
  };
}
