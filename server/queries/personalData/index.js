import { erasedName } from '../names.js';
import { ERASED_COLUMNS, REFERENCES } from './columns.js';

const statementsTo = operation =>
  Object.entries(REFERENCES).flatMap(
    ([reference, { [operation]: steps = [] }]) =>
      steps.map(step => step(...reference.split('.'))),
  );

const deleteRow = id =>
  `delete from members where club_id = $club and id = ${id}`;

const MERGING = [...statementsTo('merge'), deleteRow('$duplicateId')];

const DELETING = [
  ...statementsTo('erase'),
  ...statementsTo('delete'),
  deleteRow('$memberId'),
];

const ERASING = [
  ...statementsTo('erase'),
  `update members set (${Object.keys(ERASED_COLUMNS)}) = (${Object.values(ERASED_COLUMNS)})
   where club_id = $club and id = $memberId`,
];

async function runAll(db, statements, values) {
  for (const statement of statements) await db.run(statement, values);
}

const tracesOf = ({ id, name, email, phone }) =>
  [id, name, email, phone].filter(Boolean);

/** Keeps anyone from writing a new row about these people, until the transaction ends. */
export const lockPeople = (db, ids) =>
  db.run(
    'select from members where club_id = $club and id = any($ids) for update',
    { ids },
  );

export const mergeRows = (db, kept, duplicate) =>
  runAll(db, MERGING, {
    memberId: kept.id,
    duplicateId: duplicate.id,
    traces: tracesOf(duplicate),
  });

export const deleteRows = (db, person) =>
  runAll(db, DELETING, {
    memberId: person.id,
    traces: tracesOf(person),
    erasing: false,
  });

export const eraseRows = (db, person) =>
  runAll(db, ERASING, {
    memberId: person.id,
    traces: tracesOf(person),
    erasing: true,
    erasedName: erasedName(db.club.language),
  });
