import { dateOf } from '../common/time.js';
import { backedOut } from '../api/ApiError.js';
import { useAsk } from './dialog.js';
import { useWords } from './words.js';

const NAMED = 3;

/**
 * Creates a thing, unless the server refuses it with `code` as a likely double. Then
 * `decide(values)` resolves to the write to make instead, or to nothing for none.
 */
export const createUnlessDouble = (create, body, code, decide) =>
  create({ ...body, refuseDoubles: true }).catch(async error => {
    if (error.code !== code) throw error;
    const write = await decide(error.values);
    if (!write) throw backedOut();
    return write();
  });

/**
 * `createOnce(create, body, dates)` asks first if the calendar already has such
 * events on the same days. Of a series' `dates`, those days can be left out.
 */
export function useCreateOnce() {
  const { t, format } = useWords();
  const ask = useAsk();

  function askAbout(doubles, body, dates) {
    const taken = [...new Set(doubles.map(({ startsAt }) => dateOf(startsAt)))];
    const free = dates.filter(date => !taken.includes(date));
    const lines = doubles
      .slice(0, NAMED)
      .map(
        event =>
          `${format.dayTime(event.startsAt)}  ${format.eventName(event)}`,
      );
    if (doubles.length > NAMED)
      lines.push(t('series.andMore', { count: doubles.length - NAMED }));

    const choices = [
      { value: body, label: t('series.createAnyway'), look: 'warning' },
    ];
    if (free.length > 0) {
      choices.unshift({
        value: { ...body, skipDates: [...body.skipDates, ...taken] },
        label: t('series.createOthers', { count: free.length }),
      });
    }
    return ask({
      title: t('series.doubleTitle'),
      message: `${lines.join('\n')}\n\n${t('series.doubleMessage')}`,
      choices,
    });
  }

  return (create, body, dates = []) =>
    createUnlessDouble(create, body, 'alreadyPlanned', async ({ events }) => {
      const chosen = await askAbout(events, body, dates);
      return chosen && (() => create(chosen));
    });
}
