import fc from 'fast-check';
import { test } from '../support/fixtures.js';
import { aMonth, playMonth } from '../support/months/index.js';

const {
  MONTHS = 6,
  MONTH_STEPS = 100,
  MONTH_SEED = 2027,
  MONTH_SHRINKS = 200,
} = process.env;

test('through random months, every message comes once and the last answer stands', async ({
  databaseUrl,
}, testInfo) => {
  const months = fc.limitShrink(
    aMonth(Number(MONTH_STEPS)),
    Number(MONTH_SHRINKS),
  );
  const { timeout } = testInfo;
  await fc.assert(
    fc.asyncProperty(months, month => {
      // Shrinking plays many more months than were asked for.
      testInfo.setTimeout(testInfo.timeout + timeout);
      // Outside a step, each `expect` looks through all those before it.
      return test.step('a month', () => playMonth(databaseUrl, month));
    }),
    {
      seed: Number(MONTH_SEED),
      numRuns: Number(MONTHS),
      unbiased: true,
      includeErrorInReport: true,
    },
  );
});
