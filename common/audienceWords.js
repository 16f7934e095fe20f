/** In words, whom a notice or a document is for. `topic` is `notices` or `documents`. */
export function describeAudience(
  { t, format },
  topic,
  { audience, committeeName, event },
) {
  if (audience !== 'event')
    return t(`audience.${topic}.${audience}`, { name: committeeName });
  return event
    ? t(`audience.${topic}.event`, {
        title: format.eventName(event),
        day: format.day(event.startsAt),
      })
    : t(`audience.${topic}.someEvent`);
}
