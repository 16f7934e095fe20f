import { pipeline } from 'node:stream/promises';
import { fitName } from '../../common/fileNames.js';
import { shiftDate } from '../../common/time.js';
import { csvChunks } from '../formats/csv.js';
import { xlsxChunks } from '../formats/writeXlsx.js';
import { render } from '../views/render.js';

// A handler returns data for JSON, or one of these to answer another way.

export const page =
  (template, language, facts, status = 200) =>
  res =>
    res
      .status(status)
      .type('html')
      .send(render(template, language, facts));

/** To `address`, with those of `fields` that have a value as its query. */
export function redirect(address, fields = {}) {
  const query = new URLSearchParams(
    Object.entries(fields).filter(([, value]) => (value ?? null) !== null),
  );
  return res => res.redirect(303, query.size ? `${address}?${query}` : address);
}

/** Has the browser send a value back to this request's path, for ten minutes. */
export const withBriefCookie = (respond, name, value) => res =>
  respond(
    res.cookie(name, value, {
      path: res.req.path,
      maxAge: 600_000,
      httpOnly: true,
      sameSite: 'lax',
      secure: res.req.secure,
    }),
  );

const showInPlace = res =>
  res.set(
    'Content-Disposition',
    res.get('Content-Disposition').replace(/^attachment/, 'inline'),
  );

/** The bytes that `open()` gives, as a `type` or as a `fileName` to download or show `inline`. */
export const streamed =
  ({ type, fileName, size, inline }, open) =>
  async res => {
    if (fileName) res.attachment(fitName(fileName));
    if (inline) showInPlace(res);
    if (type) res.setHeader('Content-Type', type);
    res.setHeader('Content-Length', size);
    await pipeline(open(), res).catch(error => {
      // A member who gives up halfway is no fault of the server's.
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  };

/** The only answer but JSON that long work can give, since another process can make it too. */
function content({ chunks, ...facts }) {
  function respond(res) {
    const bytes = Buffer.concat([...chunks]);
    return streamed({ ...facts, size: bytes.length }, () => [bytes])(res);
  }
  return Object.assign(respond, { content: { chunks, ...facts } });
}

export const textOfType = (type, text) =>
  content({ type: `${type}; charset=utf-8`, chunks: [Buffer.from(text)] });

/** JSON that is written already. */
export function jsonText(text) {
  const type = 'application/json; charset=utf-8';
  const respond = res => res.setHeader('Content-Type', type).end(text);
  return Object.assign(respond, { content: { type, chunks: text } });
}

const writers = { csv: csvChunks, xlsx: xlsxChunks };

/**
 * A download of `sheets`, each `{name, title?, rows}`. Rows hold text, numbers
 * or null, and the first is the heading. `title` heads each printed page.
 */
export const spreadsheet = (
  { query: { format }, progress },
  { name, sheets },
) =>
  content({
    fileName: `${name}.${format}`,
    chunks: writers[format](sheets, fraction => progress('working', fraction)),
  });

/** The kind of long work that a file or a print is, by the period that it covers. */
export const fileOfPeriod = ({ query: { from, to } = {} }) =>
  from && to > shiftDate(from, 366) ? 'years' : 'file';
