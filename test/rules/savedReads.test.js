import { expect, test } from '@playwright/test';
import { bytesIn } from '../../common/bytes.js';
import { readSaved, savedReadsSlice } from '../../redux/savedReadsSlice.js';

const ANDROID_ROW_BYTES = 2_000_000;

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

test('no text makes the row too large for Android', () => {
  for (const letter of ['"', '\\', '\n', '会', '😀']) {
    const reads = save(
      [...Array(60).keys()].map(n => [`notice ${n}`, letter.repeat(20_000)]),
    );
    const row = JSON.stringify({ reads: JSON.stringify(reads) });

    expect(reads[0].key).toBe('notice 59');
    expect(bytesIn(row)).toBeLessThan(ANDROID_ROW_BYTES);
  }
});
