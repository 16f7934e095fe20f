import { once } from 'node:events';
import { Refusal } from '../../common/Refusal.js';
import { readRoster } from '../rules/roster/reading.js';
import { readWorkbook } from './workbook.js';

// The process that rosterFile.js starts: one file in, one answer out.

const [{ bytes, options }] = await once(process, 'message');
try {
  const { sheets, encoding } = await readWorkbook(bytes, options.encoding);
  process.send({ roster: { ...readRoster(sheets, options), encoding } });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  process.send({ refusal: error.toJSON() });
}
