import { useRef } from 'react';
import { noteSchema } from '../../common/schemas/responses.js';
import { useTakesReplies } from '../../hooks/clubTime.js';
import { useReply } from '../../hooks/replies.js';
import { useWords } from '../../hooks/words.js';
import {
  Deadline,
  Form,
  Hero,
  HeroLine,
  ReplyButtons,
  ReplyPill,
} from '../global/index.js';
import LinkedText from '../global/LinkedText.jsx';
import { DetailsMissing } from '../Questions/index.js';
import { OwnRecord } from '../Turnout/index.js';
import Agenda from './Agenda.jsx';
import ReplyNote from './ReplyNote.jsx';

/** The event's card, and the member's reply to it. */
function EventReply({ event }) {
  const { t, format } = useWords();
  const reply = useReply(event);
  const open = useTakesReplies(event);
  const saved = event.myResponse;
  // The answer is no field of the form, so only a tap on it ever sends one.
  const tapped = useRef();
  const mutateAsync = edit =>
    reply.mutateAsync({ ...edit, answer: tapped.current });
  const sender = submitForm => chosen => {
    tapped.current = chosen;
    submitForm();
  };

  return (
    <Form
      editing
      schema={noteSchema}
      initialValues={{
        guests: 0,
        answers: [],
        ...saved,
        comment: saved?.comment ?? '',
      }}
      mutation={{ mutateAsync }}
      guarded={open}
    >
      {({ submitForm }) => (
        <>
          <Hero
            eyebrow={t(`events.type.${event.type}`)}
            badge={<ReplyPill event={event} />}
            title={format.eventName(event)}
          >
            <HeroLine icon="calendar-outline">
              {format.span(event.startsAt, event.endsAt)}
            </HeroLine>
            {event.place && (
              <HeroLine icon="location-outline">
                <LinkedText color="mist" text={event.place} />
              </HeroLine>
            )}
            {event.countsAsMakeup && (
              <HeroLine icon="swap-horizontal-outline">
                {t('counting.as.makeup')}
              </HeroLine>
            )}
            {event.committeeName && (
              <HeroLine icon="git-network-outline">
                {event.committeeName}
              </HeroLine>
            )}
            <Agenda text={event.agenda} />
            {event.myRecord && <OwnRecord record={event.myRecord} />}
            {event.status === 'scheduled' && (
              <>
                <Deadline event={event} />
                <ReplyButtons
                  event={event}
                  reply={reply}
                  onAnswer={sender(submitForm)}
                />
              </>
            )}
            <DetailsMissing event={event} />
          </Hero>
          {event.inAudience && event.status !== 'held' && (
            <ReplyNote
              questions={event.questions}
              saved={saved}
              open={open}
              onSave={sender(submitForm)}
            />
          )}
        </>
      )}
    </Form>
  );
}

export default EventReply;
