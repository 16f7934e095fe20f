import { responseSchema } from '../../common/schemas/responses.js';
import { useReply } from '../../hooks/replies.js';
import { useWords } from '../../hooks/words.js';
import {
  Form,
  Hero,
  HeroLine,
  ReplyButtons,
  ReplyPill,
} from '../global/index.js';
import ReplyNote from './ReplyNote.jsx';

/** The event's card, and the member's reply to it. */
function EventReply({ event }) {
  const { t, format } = useWords();
  const reply = useReply(event.id);
  const { answer, comment, guests = 0 } = event.myResponse ?? {};

  return (
    <Form
      schema={responseSchema}
      initialValues={{ answer, comment: comment ?? '', guests }}
      mutation={reply}
      guarded={false}
    >
      {({ setFieldValue, submitForm }) => (
        <>
          <Hero
            eyebrow={t(`events.type.${event.type}`)}
            badge={<ReplyPill event={event} />}
            title={event.title}
          >
            <HeroLine icon="calendar-outline">
              {format.span(event.startsAt, event.endsAt)}
            </HeroLine>
            {event.place && (
              <HeroLine icon="location-outline">{event.place}</HeroLine>
            )}
            {event.committeeName && (
              <HeroLine icon="git-network-outline">
                {event.committeeName}
              </HeroLine>
            )}
            {event.status !== 'cancelled' && (
              <ReplyButtons
                event={event}
                reply={reply}
                onAnswer={chosen =>
                  setFieldValue('answer', chosen, false).then(submitForm)
                }
              />
            )}
          </Hero>
          {event.inAudience && <ReplyNote event={event} />}
        </>
      )}
    </Form>
  );
}

export default EventReply;
