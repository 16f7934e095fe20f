import { useRoute } from '@react-navigation/native';
import { describeAudience } from '../common/audienceWords.js';
import { audienceOf, kindOfAudience } from '../common/schemas/audience.js';
import { isId } from '../common/schemas/fields.js';
import { useCommittees } from './committees.js';
import { useEvent } from './events.js';
import { useFirstAudience } from './rights.js';
import { useWords } from './words.js';

/** Whom a new notice or document starts out for: the event it was begun from, if any. */
export function useStartingAudience(verb) {
  const committeeId = useFirstAudience(verb);
  return audienceOf({ committeeId, eventId: useRoute().params?.eventId });
}

/** Puts a form's audiences into words. Of events, it can name only the `chosen` one's. */
export function useAudienceWords(topic, chosen) {
  const words = useWords();
  const { data: committees = [] } = useCommittees();
  const { data: event } = useEvent(
    isId(chosen?.eventId) ? chosen.eventId : undefined,
  );
  return audience =>
    describeAudience(words, topic, {
      audience: audience ? kindOfAudience(audience) : 'notice',
      committeeName:
        committees.find(({ id }) => id === audience?.committeeId)?.name ?? '…',
      event: audience?.eventId === event?.id ? event : null,
    });
}
