import { valueOf } from '../../common/reports/description.js';

/**
 * A report's description as a file's `name` and `sheets`: one that says whose it is, with its
 * lines and notes, and one for each table. Those with a `leading` key come before it.
 */
export function reportWorkbook({ t }, description, leading = []) {
  const { title, club, period, fileName, notes, sections } = description;
  const sheetOf = ({ title: name, headings, rows, totals = [] }) => ({
    name,
    title: `${period} ${club}`,
    rows: [headings, ...rows, ...totals].map(row => row.map(valueOf)),
  });

  const [summary, ...lists] = sections.filter(({ headings }) => !headings);
  const cover = {
    title: summary.title,
    headings: [title, club],
    rows: [
      [t('attendance.report.period'), period],
      ...summary.rows,
      ...notes.map(note => [t('attendance.report.note'), note]),
      ...lists.flatMap(list =>
        list.rows.map(row => [list.title, row.map(valueOf).join(' ')]),
      ),
    ],
  };
  const tables = sections.filter(({ headings }) => headings);
  return {
    name: fileName,
    sheets: [
      ...tables.filter(({ key }) => leading.includes(key)),
      cover,
      ...tables.filter(({ key }) => !leading.includes(key)),
    ].map(sheetOf),
  };
}
