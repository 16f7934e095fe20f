import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { text } from './browser.js';

/** Waits until `words` show and nothing is loading, then holds the page to WCAG 2.1 AA. */
export async function expectAccessible(page, words) {
  await expect(text(page, words).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // There are no frames, so axe needs no second page to gather their results.
    .setLegacyMode()
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  expect.soft(found, `${page.url()} showing “${words}”`).toEqual([]);
}
