import book from './book.js';
import checkIn from './checkIn.js';
import door from './door.js';
import meals from './meals.js';
import forMembers from './member.js';
import movingIn from './movingIn.js';
import prints from './prints.js';
import forAnyone from './public.js';
import removal from './removal.js';
import forSecretariat from './secretariat.js';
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
  ...casesOf('secretariat', forSecretariat),
  ...casesOf('secretariat', book),
  ...casesOf('secretariat', door),
  ...casesOf('secretariat', meals),
  ...casesOf('secretariat', movingIn),
  ...casesOf('secretariat', prints),
  ...casesOf('secretariat', removal),
  ...casesOf('secretariat', waysBack),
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
