/** What a saved reply came to, in words. `topic` has a sentence for each answer. */
export function describeReply(t, saved, topic, values) {
  const { answer, guestsCleared, placesLost = [], detailsMissing } = saved;
  return [
    t(`${topic}.${answer}`, values),
    guestsCleared && t('events.guestsCleared', { count: guestsCleared }),
    ...placesLost.map(label => t('questions.placeLost', { label })),
    detailsMissing && t('questions.missingSaved'),
  ]
    .filter(Boolean)
    .join('\n');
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
