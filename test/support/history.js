import { wordsFor } from '../../common/words.js';
import { describeEntry } from '../../utils/history.js';

export const historyOf = async (club, filter) =>
  (await club.secretary.get(`/history?${new URLSearchParams(filter)}`)).items;

/** An entry's sentences as the screen shows them. */
export function told(entry, language = 'en') {
  const { sentence, changes } = describeEntry(wordsFor(language), entry);
  return [sentence, ...changes].join(' ');
}

export const storyOf = async (club, filter, language) =>
  (await historyOf(club, filter)).map(entry => told(entry, language));

async function allPages(club, filter) {
  const { items, next } = await club.secretary.get(
    `/history?${new URLSearchParams(filter)}`,
  );
  return next
    ? [...items, ...(await allPages(club, { ...filter, after: next }))]
    : items;
}

/** Every entry of a club, parts included. */
export async function wholeHistory(club) {
  const heads = await allPages(club, {});
  const parts = await Promise.all(
    heads
      .filter(({ partCount }) => partCount > 0)
      .map(({ id }) => allPages(club, { partOf: id })),
  );
  return [...heads, ...parts.flat()];
}
