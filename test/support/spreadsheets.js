import { csvChunks } from '../../server/formats/csv.js';
import { xlsxChunks } from '../../server/formats/writeXlsx.js';

export const writeCsv = sheets => Buffer.concat([...csvChunks(sheets)]);
export const writeXlsx = sheets => Buffer.concat([...xlsxChunks(sheets)]);

export const download = async (caller, path) =>
  (await caller.tries.get(path)).bytes;
