import { writeXlsxInChild } from '../formats/workbookProcess.js';
import { writeCsv } from '../formats/csv.js';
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

const writers = { csv: writeCsv, xlsx: writeXlsxInChild };

/**
 * A download of `sheets`, each `{name, title?, rows}`. Rows hold text, numbers
 * or null, and the first is the heading. `title` heads each printed page.
 */
export const spreadsheet =
  ({ name, format, sheets }) =>
  async res => {
    const bytes = await writers[format](sheets);
    res.attachment(`${name}.${format}`).send(bytes);
  };
