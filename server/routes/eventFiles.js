import { wordsFor } from '../../common/words.js';
import { readEventFile, signEventFile } from '../actions/eventFiles.js';
import { openLink } from '../actions/personalLinks.js';
import { writeICalendarEvent } from '../formats/iCalendar.js';
import { linkedInvitation } from '../queries/linkedThings.js';

// Inline, so that Safari offers the event at once. Other browsers save the file.
const eventFile =
  ({ club, event, reader: { language, dateStyle } }) =>
  res =>
    res
      .type('text/calendar')
      .send(writeICalendarEvent(club, event, wordsFor(language, dateStyle)));

export default [
  {
    route: 'GET /events/:id/calendar-link',
    access: 'club.use',
    async handle(call) {
      const { params, sessionId, publicUrl } = call;
      const token = await signEventFile(call, params.id);
      return {
        url: `${publicUrl}/calendar/${sessionId}/${params.id}/${token}/event.ics`,
      };
    },
  },
  {
    route: 'GET /calendar/:sessionId/:eventId/:token/event.ics',
    access: 'public',
    page: true,
    handle: async call => eventFile(await readEventFile(call, call.params)),
  },
  {
    route: 'GET /r/:token/event.ics',
    access: 'public',
    page: true,
    async handle(call) {
      const { reader, thing } = await openLink(call, linkedInvitation);
      return eventFile({ club: reader.club, event: thing.event, reader });
    },
  },
];
