import ICAL from 'ical.js';
import { callerFor } from './caller.js';

/** A feed's events as a calendar app reads them: each one's properties, as text. */
export async function readFeed(url) {
  const calendar = ICAL.Component.fromString(await callerFor(url).get(url));
  return calendar
    .getAllSubcomponents('vevent')
    .map(event =>
      Object.fromEntries(
        event
          .getAllProperties()
          .map(property => [property.name, String(property.getFirstValue())]),
      ),
    );
}

export const turnOnFeed = async member =>
  (await member.post('/me/calendar-feed')).url;
