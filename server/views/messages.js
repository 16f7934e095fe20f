import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { APP_PATH } from '../../common/addresses.js';
import { officeContactsOf } from '../../common/contactLinks.js';
import { linkedPieces } from '../../common/textLinks.js';
import { wordsFor } from '../../common/words.js';
import { render } from './render.js';
import { wordingOf } from './wording.js';

// Push services take about 4 KB, and a phone shows less than this.
const BODY_CHARACTERS = 400;

const LINKS = ['eventId', 'pollId', 'announcementId', 'makeupId', 'replyToken'];

function shorten(text) {
  const characters = [...splitGraphemes(text)];
  return characters.length > BODY_CHARACTERS
    ? `${characters.slice(0, BODY_CHARACTERS).join('')}…`
    : text;
}

/** A message as the app gets it, by push or by catch-up. */
export function asNotification(message, club) {
  const { id, kind, createdAt, current } = message;
  const words = wordsFor(message.language, message.dateStyle);
  const { headline, summary } = wordingOf(message, words);
  const links = LINKS.filter(key => message[key]);
  return {
    id,
    kind,
    title: words.t('delivery.title', { club: club.name, headline }),
    body: shorten(summary.join('\n')),
    createdAt,
    clubCode: club.code,
    current,
    ...Object.fromEntries(links.map(key => [key, message[key]])),
    ...(message.replyToken && { deadlineAt: message.subject.deadlineAt }),
  };
}

const asLines = ({ label, url }) => `${label}\n${url}`;

const plainText = ({
  greeting,
  headline,
  lead,
  facts,
  text,
  links,
  footer,
  office,
}) =>
  [
    greeting,
    lead.join('\n'),
    [
      headline,
      ...facts.flatMap(([label, value, note]) => [
        `${label}:${value.includes('\n') ? '\n' : ' '}${value}`,
        ...(note ? [note] : []),
      ]),
    ].join('\n'),
    ...links.personal.map(asLines),
    text,
    asLines(links.app),
    ['-- ', footer, ...office].join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');

function footerOf({ t, format }, { name: club }, { personal, linksEndAt }) {
  if (linksEndAt)
    return t('delivery.fileFooter', { club, time: format.dayTime(linksEndAt) });
  return t(personal?.length ? 'delivery.replyFooter' : 'delivery.footer', {
    club,
  });
}

export const senderOf = ({ name, replyTo }) => ({ senderName: name, replyTo });

export function asMail(message, club, publicUrl) {
  const { id, language, dateStyle, member } = message;
  const words = wordsFor(language, dateStyle);
  const { t } = words;
  const wording = wordingOf(message, words);
  const letter = {
    ...wording,
    greeting: t('delivery.greeting', member),
    links: {
      personal: (wording.personal ?? []).map(({ label, path }) => ({
        label,
        url: `${publicUrl}/${path}`,
      })),
      app: {
        label: t('delivery.openApp'),
        url: `${publicUrl}${APP_PATH}/${wording.path}?club=${club.code}&for=${member.id}`,
      },
    },
    footer: [
      footerOf(words, club, wording),
      ...(club.replyTo ? [t('office.answerMail')] : []),
    ].join('\n'),
    office: officeContactsOf(club).map(
      ({ kind, text }) => `${t(`office.${kind}`)}: ${text}`,
    ),
  };

  return {
    // The same on each try, so that a mailbox can drop a mail that came twice.
    messageId: `<${id}@${new URL(publicUrl).hostname}>`,
    ...senderOf(club),
    to: member.email,
    subject: t('delivery.title', {
      club: club.name,
      headline: letter.headline,
    }),
    text: plainText(letter),
    html: render('messageMail', language, {
      ...letter,
      pieces: linkedPieces(letter.text ?? ''),
      club,
    }),
  };
}
