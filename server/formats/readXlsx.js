import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { limits } from '../../common/limits.js';
import { Refusal } from '../../common/Refusal.js';
import { dateOf } from '../../common/time.js';
import { readMerges } from './xlsxMerges.js';

/**
 * The archive's XML parts. The reader would unzip without limit, while
 * fflate stops each part at the size that it declares.
 */
function unzipWithinLimit(bytes) {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      total += Math.max(size, originalSize);
      if (total <= limits.rosterUnzippedBytes)
        return /\.(xml|rels)$/i.test(name);
      throw new Refusal('rosterUnzipsTooLarge', {
        megabytes: limits.rosterUnzippedBytes / 2 ** 20,
      });
    },
  });
}

const textOf = cell =>
  cell instanceof Date ? dateOf(cell.toJSON() ?? '#####') : String(cell ?? '');

export async function readXlsx(bytes) {
  try {
    const parts = unzipWithinLimit(bytes);
    const [first, ...others] = await readExcelFile(
      zipSync(parts, { level: 0 }),
    );
    const merges = readMerges(parts);
    return {
      sheets: [first, ...others].map(({ sheet, data }) => ({
        name: sheet,
        rows: data.map(row => row.map(textOf)),
        merges: merges.get(sheet) ?? [],
      })),
    };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('rosterUnreadable');
  }
}
