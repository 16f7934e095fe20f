import { expect, test } from '@playwright/test';
import { readSaved, savedReadsSlice } from '../../redux/savedReadsSlice.js';

const save = entries =>
  entries
    .map(([key, data]) =>
      readSaved({ clubCode: 'sakura', key, json: JSON.stringify(data) }),
    )
    .reduce(savedReadsSlice.reducer, undefined).reads;

test('a large roster is kept, and the oldest reads make way for it', () => {
  const roster = Array(1000).fill({ name: '山田 太郎', rest: 'x'.repeat(900) });
  const reads = save([
    ['oldest', 'x'.repeat(400_000)],
    ['older', 'x'.repeat(400_000)],
    ['members', roster],
  ]);

  expect(reads.map(({ key }) => key)).toEqual(['members', 'older']);
});
