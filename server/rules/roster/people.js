import { check } from '../../../common/schemas/check.js';
import { list, text } from '../../../common/schemas/fields.js';
import { memberSchema } from '../../../common/schemas/members.js';
import { dateOrders } from '../../../common/schemas/spreadsheets.js';
import { excerpt, isGarbled, isJapanese } from '../tables/cells.js';
import { dateReader } from '../tables/dates.js';
import { asker, orderDoubt } from '../tables/doubts.js';
import { remarkSpotter } from '../tables/remarks.js';
import { columnsFor } from './columns.js';
import { committeeReader } from './committees.js';
import { COMMITTEES_ON_A_ROW, limitRows, limitText } from './limits.js';
import { textReader } from './texts.js';

// A file has no say in who is active, exempt or the secretariat.
const personSchema = memberSchema
  .pick(['name', 'kana', 'position', 'phone', 'email'])
  .shape({ committees: list(text(), { max: COMMITTEES_ON_A_ROW }) });

function readPerson(texts, { readDate, readCommittees }) {
  const committees = [
    ...new Set(texts.committees && readCommittees(texts.committees)),
  ];
  const { value, problems = {} } = check(personSchema, {
    ...texts,
    committees,
  });
  const { date, choices } = texts.joinedOn ? readDate(texts.joinedOn) : {};

  if (texts.joinedOn && !date && !choices)
    problems.joinedOn = { code: 'roster.problems.date' };
  if (/^[\d.,]+e\+?\d+$/i.test(texts.phone))
    problems.phone = { code: 'roster.problems.rounded' };
  Object.keys(texts)
    .filter(field => isGarbled(texts[field]))
    .forEach(field => {
      problems[field] = { code: 'roster.problems.garbled' };
    });

  return {
    facts: { ...value, ...(date && { joinedOn: date }) },
    dateQuestion: choices && { value: texts.joinedOn, choices },
    problems: Object.entries(problems).map(([path, problem]) => {
      const [field] = path.split('[');
      return { ...problem, field, value: excerpt(texts[field] ?? '') };
    }),
  };
}

function sortRows({ head, body }, columns) {
  const readTexts = textReader(columns);
  const isRemark = remarkSpotter(head);
  const rows = [];
  const skipped = [];
  for (const { line, cells } of body) {
    const texts = readTexts(cells);
    const words = cells.join(' ').trim();
    if (Object.keys(texts).length > 0 && !isRemark(cells, texts.name ?? ''))
      rows.push({ line, cells, texts });
    // A template's numbered, empty rows are not worth a mention.
    else if (/\p{L}/u.test(words)) skipped.push({ line, text: excerpt(words) });
  }
  return { rows, skipped };
}

/** Sorts a table's rows into `people`, `problems` and what is `skipped`. */
export function readPeople(table, columns, { committeeNames, ...options }) {
  const answers = { dateOrder: options.dateOrder, ...options.answers };
  const { ask, doubts } = asker(answers);
  const [joined] = columnsFor(columns, 'joinedOn');
  const readers = {
    readCommittees: committeeReader(committeeNames),
    readDate: dateReader(joined?.values ?? [], {
      ...options,
      dateOrder: answers.dateOrder,
      // Only Japanese puts a two-digit year first.
      orders: dateOrders.filter(
        order => order !== 'ymd' || isJapanese(joined?.heading),
      ),
    }),
  };
  const { rows, skipped } = sortRows(table, columns);
  limitRows(rows.length);
  limitText(rows.flatMap(({ texts }) => Object.values(texts)));

  const found = { people: [], problems: [], skipped };
  for (const { line, cells, texts } of rows) {
    // A comma in a cell without quotes has pushed the rest under other headings.
    const { facts, problems, dateQuestion } =
      cells.length > table.head.at(-1)?.span
        ? { problems: [{ code: 'roster.problems.extraCells' }] }
        : readPerson(texts, readers);
    found.dateQuestion ??= dateQuestion;
    if (dateQuestion) ask(orderDoubt({ line, ...dateQuestion }));
    found.problems.push(...problems.map(problem => ({ line, ...problem })));
    if (problems.length === 0) found.people.push({ line, ...facts });
  }
  return { ...found, doubts: doubts() };
}
