import attendance from './attendance.js';
import book from './book.js';
import checkIn from './checkIn.js';
import club from './club.js';
import committees from './committees.js';
import documents from './documents.js';
import door from './door.js';
import events from './events.js';
import meals from './meals.js';
import forMembers from './member.js';
import movingIn from './movingIn.js';
import notices from './notices.js';
import polls from './polls.js';
import prints from './prints.js';
import forAnyone from './public.js';
import removal from './removal.js';
import roster from './roster.js';
import waysBack from './waysBack.js';

const casesOf = (access, builders) =>
  Object.entries(builders).map(([route, build]) => ({
    access,
    route,
    writes: !route.startsWith('GET'),
    /** `{params?, query?, and json, form or multipart}`, from a full club. */
    requestFor: ({ ids, keys }, otherIds) =>
      build({ ...ids, ...keys, ...otherIds }),
  }));

/** For each route a request that succeeds, and who may make it. */
export const routeCases = [
  ...casesOf('public', forAnyone),
  ...casesOf('member', checkIn),
  ...casesOf('member', forMembers),
  ...[
    club,
    roster,
    committees,
    events,
    attendance,
    polls,
    notices,
    documents,
    book,
    door,
    meals,
    movingIn,
    prints,
    removal,
    waysBack,
  ].flatMap(builders => casesOf('secretariat', builders)),
];

const asText = value =>
  typeof value === 'string' ? value : JSON.stringify(value);

/** Fields as a form sends them: a list repeats its name. */
const pairsOf = fields =>
  Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) =>
      [value].flat().map(item => [name, asText(item)]),
    );

function bodyOf({ raw, json, form, multipart, file }) {
  if (raw !== undefined) return raw;
  if (form) return new URLSearchParams(pairsOf(form));
  if (!multipart) return json;

  const parts = new FormData();
  pairsOf(multipart).forEach(pair => parts.append(...pair));
  const blob = new Blob([asText(file.content)], { type: asText(file.type) });
  parts.append('file', blob, asText(file.name));
  return parts;
}

/** Resolves to the response, whatever it is. A `%` in a parameter goes as it is. */
export function send(caller, route, request) {
  const [method, pattern] = route.split(' ');
  const params = [...(request.params ?? [])];
  const path = pattern.replace(/:\w+/g, () =>
    String(asText(params.shift())).replace(/[/\\?#]/g, encodeURIComponent),
  );
  const query = new URLSearchParams(pairsOf(request.query ?? {}));
  return caller.tries[method.toLowerCase()](
    `${path}?${query}`,
    bodyOf(request),
    request.headers,
  );
}
