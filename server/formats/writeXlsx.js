import { printedPageHeaderFooter } from 'write-excel-file/features';
import writeExcelFile from 'write-excel-file/universal-single-thread';
import { palette } from '../../common/palette.js';
import { onePageWide } from './printSetup.js';

// In characters.
const NARROWEST = 6;
const WIDEST = 40;
const PORTRAIT_PAGE = 80;

const RULED = {
  borderStyle: 'thin',
  borderColor: palette.mist,
  alignVertical: 'center',
  wrap: true,
};
const HEADING = { ...RULED, fontWeight: 'bold', backgroundColor: palette.page };

// Japanese characters are twice as wide as Latin ones.
const widthOf = value =>
  String(value ?? '').replace(/[\u2e80-\uff60]/g, '__').length;

const columnWidths = rows =>
  rows[0].map((_, column) =>
    rows.reduce(
      (width, row) =>
        Math.min(Math.max(width, widthOf(row[column]) + 2), WIDEST),
      NARROWEST,
    ),
  );

// The Text format keeps a cell as typed, even after someone edits it.
const cellOf = (value, style) => ({
  value,
  format: value && typeof value === 'string' ? '@' : undefined,
  ...style,
});

// A printed heading holds 255 characters, and "&" starts a code in it.
const printable = title => title.slice(0, 120).replaceAll('&', '&&');

function layOut({ name, title = name, rows }) {
  const widths = columnWidths(rows);
  const isWide = widths.reduce((sum, width) => sum + width) > PORTRAIT_PAGE;
  return {
    sheet: name,
    data: rows.map((row, i) =>
      row.map(value => cellOf(value, i === 0 ? HEADING : RULED)),
    ),
    columns: widths.map(width => ({ width })),
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
    orientation: isWide ? 'landscape' : 'portrait',
    printedPageHeader: { left: printable(title), right: '&P / &N' },
  };
}

export async function writeXlsx(sheets) {
  const workbook = writeExcelFile(sheets.map(layOut), {
    features: [printedPageHeaderFooter, onePageWide],
  });
  return Buffer.from(await workbook.toArrayBuffer());
}
