import fc from 'fast-check';

const WRONG_TYPES = [
  undefined,
  null,
  true,
  [],
  [[]],
  [null],
  ['a', 'b'],
  {},
  { length: 1 },
  { toString: 1, valueOf: 1 },
  JSON.parse('{"__proto__": {"role": "secretariat"}}'),
];
const NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, '１２', '9'.repeat(400)];
const DATES = [
  '2027-02-30',
  '0000-00-00',
  '1900-01-01',
  '2199-12-31',
  '9999-12-31',
  '2027-04-13T24:00',
  '2027-04-13T23:59:60Z',
  '2027-04-13T12:30+15:99',
  '1980-01-01T00:00+15:59',
  '2199-12-31T23:59:59.999999999',
  '+275760-09-13T00:00Z',
  '25:61',
  'infinity',
];
const TEXTS = [
  '',
  ' \u3000\n',
  'a\0b',
  '\ud800',
  'a\udc00@example.org',
  '\x01\x1b\x7f\ufffe\uffff',
  '\u202e\u200b\ufdfa👩‍👩‍👧‍👦',
  `e${'\u0301'.repeat(500)}`,
  'a\r\nSet-Cookie: a=b',
  '"><script>alert(1)</script>',
  "'; select $club, $1 --\\",
  '%{name} $& <%= 1 %>',
  '%00',
  '%E0%A4%A',
  '%ED%A0%80',
  '../../x',
  'constructor',
  '00000000-0000-0000-0000-000000000000',
  'x'.repeat(5000),
];

export const oddValue = fc.oneof(
  ...[WRONG_TYPES, NUMBERS, DATES, TEXTS].map(values => ({
    arbitrary: fc.constantFrom(...values),
    weight: values.length,
  })),
  { arbitrary: fc.string({ unit: 'binary' }), weight: 4 },
  { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 4 },
);

/** The path to each value of a request, at any depth. */
export const placesIn = (value, path = []) => [
  ...(path.length > 1 ? [path] : []),
  ...(value instanceof Object
    ? Object.entries(value).flatMap(([key, inner]) =>
        placesIn(inner, [...path, key]),
      )
    : []),
];

export function withValueAt(request, path, value) {
  const changed = structuredClone(request);
  const parent = path.slice(0, -1).reduce((outer, key) => outer[key], changed);
  parent[path.at(-1)] = value;
  return changed;
}

export const ODD_HEADERS = [
  { Authorization: 'Bearer \xff %00' },
  {
    'Idempotency-Key': `\xff'${'k'.repeat(8000)}`,
    'X-Forwarded-For': 'unknown, ::::',
    Range: 'bytes=9-1',
    Accept: ';;',
    Origin: 'null',
  },
];

const typed = (type, ...bodies) =>
  bodies.map(body => ({
    raw: Buffer.from(body, 'latin1'),
    headers: { 'Content-Type': type },
  }));

const part = (disposition, more = '') =>
  `--b\r\nContent-Disposition: form-data; ${disposition}${more}\r\n\r\nother\r\n`;
const upload = (...parts) =>
  `${part('name="title"')}${part('name="category"')}${parts.join('')}--b--`;

/** Bodies as no client of ours would write them, each with its headers. */
export const ODD_BODIES = [
  ...typed(
    'application/json',
    '',
    '{',
    'null',
    '[]',
    '"a"',
    '{"name":"\xff\xc0"}',
    `{"title":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
  ),
  ...typed('application/json; charset=nothing', '{}'),
  ...typed(';;/', '{}'),
  ...typed(
    'application/x-www-form-urlencoded',
    '%=%&a[b]=%ff',
    'a&'.repeat(2000),
  ),
  ...typed('multipart/form-data', upload()),
  ...typed(
    'multipart/form-data; boundary=b',
    part('name="file"; filename="cut-short"'),
    upload(part('name=""')),
    upload(
      part('name="title[4294967294]"'),
      part('name="title[]"'),
      part('name="__proto__[a]"'),
    ),
    upload(part('name="other"; filename="a"')),
    upload(part(`name="file"; filename*=utf-8''%00%ED%A0%80`)),
    upload(part('name="file"; filename="\xff"', '\r\nContent-Type: \xff/;')),
  ),
  ...['gzip', 'br', 'nothing'].map(encoding => ({
    headers: { 'Content-Encoding': encoding },
  })),
];
