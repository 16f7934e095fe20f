/** What a saved reply came to, in words. `topic` has a sentence for each answer. */
export function describeReply(t, { answer, guestsCleared }, topic, values) {
  const saved = t(`${topic}.${answer}`, values);
  return guestsCleared
    ? `${saved}\n${t('events.guestsCleared', { count: guestsCleared })}`
    : saved;
}

/** Whether the member is counted on at an event without having replied. */
export const isAssumed = ({
  expectedIfSilent,
  inAudience,
  myResponse,
  status,
}) =>
  Boolean(expectedIfSilent) &&
  inAudience &&
  !myResponse &&
  status === 'scheduled';
