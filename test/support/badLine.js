/**
 * Holds back the answer to the next write to `path`, which the server does get.
 * `pass()` lets it through, and `drop()` loses it.
 */
export async function holdAnswer(page, path) {
  const isWanted = ({ pathname }) => pathname === path;
  let hold;
  const held = new Promise(resolve => {
    let taken = false;
    hold = async route => {
      if (taken || route.request().method() === 'GET') return route.fallback();
      taken = true;
      return resolve([route, await route.fetch()]);
    };
  });
  await page.route(isWanted, hold);
  const end = finish => async () => {
    await finish(...(await held));
    await page.unroute(isWanted, hold);
  };
  return {
    pass: end((route, response) => route.fulfill({ response })),
    drop: end(route => route.abort('timedout')),
  };
}

/** Answers the next writes to `path` with 502. Reads, which the app makes unasked, pass. */
export function failWrites(page, path, times) {
  let left = times;
  return page.route(`**${path}`, route => {
    if (left === 0 || route.request().method() === 'GET')
      return route.fallback();
    left -= 1;
    return route.fulfill({ status: 502 });
  });
}

/** Loses the answer to what `save` writes to `path`, and the app's tries to find it out. */
export async function saveUnanswered(page, path, save) {
  const answer = await holdAnswer(page, path);
  await page.route('**/outcomes', route => route.abort());
  await save();
  await answer.drop();
  await page.getByRole('alert').first().waitFor();
  await page.unroute('**/outcomes');
}

/** Does `first` just before a request for `path` arrives, so no read made unasked meets it sooner. */
export const justBefore = (page, path, first) =>
  page.route(`**${path}`, async route => {
    await first();
    await route.fallback();
  });
