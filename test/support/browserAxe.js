import { expect } from '@playwright/test';
import axe from 'axe-core';
import { text } from './browser.js';

async function findViolations() {
  const { violations } = await globalThis.axe.run({
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

/** Waits until `words` show and nothing is loading, then holds the page to WCAG 2.1 AA. */
export async function expectAccessible(page, words) {
  await expect(text(page, words).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // Loading axe costs more than running it.
  if (await page.evaluate(() => !globalThis.axe))
    await page.evaluate(axe.source);
  expect
    .soft(
      await page.evaluate(findViolations),
      `${page.url()} showing “${words}”`,
    )
    .toEqual([]);
}
