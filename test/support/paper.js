import { shiftDate } from '../../common/time.js';
import { hold, makeUp, onDay } from './attendance.js';

const ENTITIES = {
  amp: '&',
  lt: '<',
  gt: '>',
  nbsp: ' ',
  quot: '"',
  '#39': "'",
};

const textIn = html =>
  html
    .replace(/<[^>]+>/g, ' ')
    .replace(/&(#?\w+);/g, (_, name) => ENTITIES[name])
    .replace(/\s+/g, ' ')
    .trim();

const partsOf = (html, tag) =>
  html.match(new RegExp(`<${tag}\\b.*?</${tag}>`, 'gs')) ?? [];

export const pagesIn = html => partsOf(html, 'article').map(textIn);

export const rowsIn = html =>
  partsOf(html, 'tr').map(row => partsOf(row, 't[hd]').map(textIn));

/** Presses something, and gives the HTML that the browser then begins to print. */
export async function printedBy(control) {
  const page = control.page();
  await page.evaluate(() => {
    window.printed = new Promise(resolve => {
      window.addEventListener(
        'beforeprint',
        () => resolve(document.getElementById('paper').shadowRoot.innerHTML),
        { once: true },
      );
    });
  });
  await control.click();
  return page.evaluate(() => window.printed);
}

/** Weekly meetings from July, with absences and make-ups, and a last one that is not closed. */
export async function meetWeekly(
  club,
  members,
  weeks,
  title = 'Regular meeting',
) {
  const dateOf = week => shiftDate('2026-07-07', 7 * week);
  for (let week = 0; week < weeks; week += 1) {
    const isAway = (_, i) => i % 3 > 0 && (i * 5 + week * 3) % 17 < 3;
    await hold(
      club,
      dateOf(week),
      { present: members.filter((_, i) => !isAway(_, i)) },
      { title, number: 2401 + week },
    );
  }
  for (const member of members.slice(0, 12))
    await makeUp(club, member, dateOf(2));
  await club.addMeeting({ ...onDay(dateOf(weeks)), title });
}
