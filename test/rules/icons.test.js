import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { iconsInUse } from '../../build/icons.js';
import { inCheckout } from '../support/release.js';

test('the icon font has every icon that the app names', () => {
  const kept = JSON.parse(
    readFileSync(inCheckout('assets/fonts/trimmed/icons.json')),
  );
  const missing = Object.keys(iconsInUse()).filter(name => !kept[name]);
  expect(missing, 'Run `npm run fonts`').toEqual([]);
});
