import { Linking, Platform } from 'react-native';
import { googleEventLink } from '../common/googleCalendar.js';
import { getEventFileLink } from '../api/calendarFeed.js';
import { currentWords } from './feedback.js';
import { downloadFresh } from './files.js';

async function device({ id }) {
  const { url } = await getEventFileLink(id);
  // Android's calendars take a file. An iPhone's takes one only from Safari, by its address.
  if (Platform.OS === 'android')
    await downloadFresh(new URL(url).pathname, 'event.ics', 'text/calendar');
  // A browser would block a new tab, this long after the tap.
  else await Linking.openURL(url, '_self');
}

const google = event => Linking.openURL(googleEventLink(event, currentWords()));

/** The ways to hand one event to a member's own calendar. */
export const addToCalendar = { device, google };
