import { describeAudience } from '../../common/audienceWords.js';
import { welcomeLetter } from '../../common/welcome.js';

/**
 * @typedef {object} Wording What a message says, whichever road it takes.
 * @property {string} headline
 * @property {string[]} summary A notification's lines.
 * @property {string[]} lead A mail's opening sentences.
 * @property {[string, string, string?][]} facts A mail's lines: a label, a value and any note.
 * @property {string} [text] The subject's own long text.
 * @property {{label: string, path: string}[]} [personal] Its mail's links that need no sign-in.
 * @property {string} [linksEndAt] When those expire, if they are to files.
 * @property {string} path Its screen in the app.
 */

const present = lines => lines.filter(Boolean);

const issued = links => links?.filter(({ token }) => token) ?? [];

const labelled = (t, facts, notes = {}) =>
  Object.entries(facts)
    .filter(([, value]) => value)
    .map(([name, value]) => [t(`delivery.facts.${name}`), value, notes[name]]);

const detailsOf = (event, { t, format }) => ({
  when: format.span(event.startsAt, event.endsAt),
  place: event.place ?? t('delivery.noPlace'),
  deadline: format.dayTime(event.deadlineAt),
});

/** What each changed detail was. After several edits, that is the oldest the member may know. */
function changeNotes(event, words) {
  const earlier = event.earlier.map(facts => detailsOf(facts, words));
  return Object.fromEntries(
    Object.entries(detailsOf(event, words)).map(([name, text]) => {
      const was = earlier.find(details => details[name] !== text)?.[name];
      return [name, was && words.t('delivery.was', { was })];
    }),
  );
}

const ASKS_FOR_REPLY = ['invitation', 'reminder'];

function leadOf(kind, answer, isAssumed) {
  // They replied early, or have a new address.
  if (kind === 'invitation' && answer) return 'answered';
  return isAssumed && ASKS_FOR_REPLY.includes(kind) ? `assumed.${kind}` : kind;
}

function ofEvent({ kind, eventId, replyToken, subject: event }, words) {
  const { t } = words;
  const details = detailsOf(event, words);
  const cleared = kind === 'questions' && event.earlier[0].answers.join('\n');
  const notes = cleared ? {} : changeNotes(event, words);
  const noted = name => present([details[name], notes[name]]).join(' ');
  const { when } = details;
  const place = (event.place || notes.place) && details.place;
  const deadline = (event.open || notes.deadline) && details.deadline;
  const answer =
    (['change', 'restoration'].includes(kind) ||
      (event.open && event.answer)) &&
    t(`events.state.${event.answer ?? 'none'}`);
  const isAssumed =
    event.expectedIfSilent && !event.answer && kind !== 'cancellation';
  const lead = t(`delivery.lead.${leadOf(kind, event.answer, isAssumed)}`);
  const expected = isAssumed && t('events.expected');
  const missing =
    event.detailsMissing &&
    kind !== 'cancellation' &&
    t(event.open ? 'delivery.answerAgain' : 'delivery.answerLate');
  const laterToo =
    event.laterEvents > 0 &&
    t(`delivery.laterToo.${kind}`, { count: event.laterEvents });

  return {
    headline: t(`delivery.headline.${kind}`, {
      title: words.format.eventName(event),
    }),
    summary: present([
      present([noted('when'), place && noted('place')]).join(' · '),
      cleared && t('delivery.cleared', { answers: cleared }),
      laterToo,
      expected,
      missing,
      answer && t('delivery.yourAnswer', { answer }),
      deadline && t('events.replyBy', { time: noted('deadline') }),
    ]),
    lead: present([lead, laterToo, expected, missing]),
    facts: labelled(t, { when, place, deadline, answer, cleared }, notes),
    text: kind === 'cancellation' ? null : event.text,
    personal: present([
      replyToken && {
        label: t(event.answer ? 'delivery.changeReply' : 'delivery.reply'),
        path: `r/${replyToken}`,
      },
    ]),
    path: eventId ? `events/${eventId}` : '',
  };
}

function ofWithdrawal({ pollId, subject: was }, { t, format }) {
  const of = pollId ? 'pollWithdrawal' : 'withdrawal';
  const when = was.startsAt && format.dayTime(was.startsAt);
  const lead = t(`delivery.lead.${of}`);
  return {
    headline: t(`delivery.headline.${of}`, { title: format.eventName(was) }),
    summary: present([when, lead]),
    lead: [lead],
    facts: labelled(t, { when }),
    path: '',
  };
}

function ofAnnouncement({ announcementId, links, subject: notice }, words) {
  const { t } = words;
  const { title, text, corrected, files, audience, senderName } = notice;
  const linked = issued(links);
  const count = files - linked.length;
  return {
    headline: corrected ? t('delivery.headline.corrected', { title }) : title,
    summary: [text],
    lead: present([
      count > 0 &&
        t(`delivery.lead.${linked.length > 0 ? 'moreFiles' : 'files'}`, {
          count,
        }),
    ]),
    facts:
      audience === 'club'
        ? []
        : labelled(t, {
            sender: senderName,
            audience: describeAudience(words, 'notices', notice),
          }),
    text,
    personal: linked.map(file => ({
      label: t('delivery.openFile', file),
      path: `f/${file.token}`,
    })),
    linksEndAt: linked[0]?.endsAt,
    path: `notices/${announcementId}`,
  };
}

function ofPoll({ pollId, links, subject: poll }, { t, format }) {
  const deadline = format.dayTime(poll.closesAt);
  const lead = t('delivery.lead.poll');
  return {
    headline: t('delivery.headline.poll', poll),
    summary: [lead, t('events.replyBy', { time: deadline })],
    lead: [lead],
    facts: labelled(t, {
      dates: poll.dates.map(format.dayTime).join('\n'),
      deadline,
    }),
    text: poll.text,
    personal: issued(links).map(({ token }) => ({
      label: t(poll.answered ? 'delivery.changeReply' : 'delivery.markDates'),
      path: `p/${token}`,
    })),
    path: `polls/${pollId}`,
  };
}

function ofMakeup({ subject: makeup }, { t, format }) {
  const { status, reason } = makeup;
  const lead = t(`delivery.lead.${status}`, {
    title: makeup.title,
    date: format.day(makeup.date),
  });
  return {
    headline: t(`delivery.headline.${status}`),
    summary: present([lead, reason]),
    lead: [lead],
    facts: labelled(t, { reason }),
    path: 'makeups',
  };
}

const ofWelcome = ({ subject: { club, clubCode, email } }, { t }) => ({
  ...welcomeLetter(t, club),
  summary: [],
  facts: labelled(t, { email, clubCode }),
  path: '',
});

const byKind = {
  invitation: ofEvent,
  reminder: ofEvent,
  change: ofEvent,
  questions: ofEvent,
  cancellation: ofEvent,
  restoration: ofEvent,
  withdrawal: ofWithdrawal,
  announcement: ofAnnouncement,
  poll: ofPoll,
  makeup: ofMakeup,
  welcome: ofWelcome,
};

/** @returns {Wording} */
export const wordingOf = (message, words) =>
  byKind[message.kind](message, words);
