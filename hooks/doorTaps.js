import { shallowEqual, useSelector } from 'react-redux';
import { selectCurrentCode } from '../redux/clubsSlice.js';
import { selectStalled, selectTaps } from '../redux/doorSlice.js';
import { isWaiting } from '../utils/door.js';
import { useWords } from './words.js';

const useTaps = (eventId, isWanted) =>
  useSelector(
    state =>
      selectTaps(state).filter(
        tap =>
          tap.clubCode === selectCurrentCode(state) &&
          (!eventId || tap.eventId === eventId) &&
          isWanted(tap, state),
      ),
    shallowEqual,
  );

// This device's taps at one event's door or, with no `eventId`, at all of the club's.

const useUnsentTaps = eventId => useTaps(eventId, tap => !tap.outcome);

export const useWaitingTaps = eventId => useTaps(eventId, isWaiting);

/** Those that wait because the server does not answer. */
export const useStalledTaps = eventId =>
  useTaps(eventId, (tap, state) => selectStalled(state) && isWaiting(tap));

export const useRefusedTaps = eventId => useTaps(eventId, tap => tap.refusal);

/** What to say before signing out, if that would lose any. */
export function useTapsWarning() {
  const { t } = useWords();
  const { length: count } = useUnsentTaps();
  return count > 0 && t('attendance.door.lostBySigningOut', { count });
}
