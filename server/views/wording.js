/**
 * @typedef {object} Wording What a message says, whichever road it takes.
 * @property {string} headline
 * @property {string[]} summary A notification's lines.
 * @property {string[]} lead A mail's opening sentences.
 * @property {[string, string][]} facts A mail's labelled lines.
 * @property {string} [text] The subject's own long text.
 * @property {string} path Its screen in the app.
 */

const present = lines => lines.filter(Boolean);

const labelled = (t, facts) =>
  Object.entries(facts)
    .filter(([, value]) => value)
    .map(([name, value]) => [t(`delivery.facts.${name}`), value]);

const detailsOf = (event, { t, format }) => ({
  when: format.span(event.startsAt, event.endsAt),
  place: event.place ?? t('delivery.noPlace'),
  deadline: format.dayTime(event.deadlineAt),
});

/** What each changed detail was. After several edits, that is the oldest the member may know. */
function formerDetails(event, words) {
  const earlier = event.earlier.map(was => detailsOf(was, words));
  return Object.fromEntries(
    Object.entries(detailsOf(event, words)).map(([name, text]) => [
      name,
      earlier.find(was => was[name] !== text)?.[name],
    ]),
  );
}

function ofEvent({ kind, eventId, subject: event }, words) {
  const { t } = words;
  const is = detailsOf(event, words);
  const was = formerDetails(event, words);
  const detail = (name, applies) =>
    was[name]
      ? t('delivery.changedFrom', { is: is[name], was: was[name] })
      : applies && is[name];
  const when = detail('when', true);
  const place = detail('place', event.place);
  const deadline = detail('deadline', event.open);
  const answer =
    (kind === 'change' || (event.open && event.answer)) &&
    t(`events.state.${event.answer ?? 'none'}`);
  const laterToo =
    event.laterEvents > 0 &&
    t(`delivery.laterToo.${kind}`, { count: event.laterEvents });

  return {
    headline: t(`delivery.headline.${kind}`, event),
    summary: present([
      present([when, place]).join(' · '),
      laterToo,
      answer && t('delivery.yourAnswer', { answer }),
      deadline && t('events.replyBy', { time: deadline }),
    ]),
    lead: present([t(`delivery.lead.${kind}`), laterToo]),
    facts: labelled(t, { when, place, deadline, answer }),
    text: kind === 'cancellation' ? null : event.text,
    path: `events/${eventId}`,
  };
}

function ofWithdrawal({ pollId, subject: was }, { t, format }) {
  const of = pollId ? 'pollWithdrawal' : 'withdrawal';
  const when = was.startsAt && format.dayTime(was.startsAt);
  const lead = t(`delivery.lead.${of}`);
  return {
    headline: t(`delivery.headline.${of}`, was),
    summary: present([when, lead]),
    lead: [lead],
    facts: labelled(t, { when }),
    path: '',
  };
}

function ofAnnouncement({ announcementId, subject: notice }, { t }) {
  const { title, text, corrected, files } = notice;
  return {
    headline: corrected ? t('delivery.headline.corrected', { title }) : title,
    summary: [text],
    lead: files > 0 ? [t('delivery.lead.files', { count: files })] : [],
    facts: [],
    text,
    path: `notices/${announcementId}`,
  };
}

function ofPoll({ pollId, subject: poll }, { t, format }) {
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

const byKind = {
  invitation: ofEvent,
  reminder: ofEvent,
  change: ofEvent,
  cancellation: ofEvent,
  withdrawal: ofWithdrawal,
  announcement: ofAnnouncement,
  poll: ofPoll,
  makeup: ofMakeup,
};

/** @returns {Wording} */
export const wordingOf = (message, words) =>
  byKind[message.kind](message, words);
