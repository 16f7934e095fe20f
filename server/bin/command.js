import { parseArgs } from 'node:util';
import { accept } from '../../common/schemas/accept.js';
import { openDatabase } from '../db/database.js';
import { migrate } from '../db/migrate.js';
import { reasonFor } from '../failures.js';
import { readDatabaseUrl } from './settings.js';

function readOptions(schema) {
  const options = Object.keys(schema.fields).map(name => [
    name,
    { type: 'string' },
  ]);
  const { values } = parseArgs({ options: Object.fromEntries(options) });
  return accept(schema, values);
}

/** An operator's command. `work(database, options)` returns what to print. */
export async function runCommand(usage, schema, work) {
  try {
    const options = readOptions(schema);
    const databaseUrl = readDatabaseUrl();
    await migrate(databaseUrl);
    const database = openDatabase(databaseUrl);
    const outcome = await database.transaction(inside => work(inside, options));
    await database.close();
    process.stdout.write(`${outcome}\n`);
  } catch (error) {
    process.stderr.write(
      `That did not work.\n${reasonFor(error)}\n\n${usage}\n`,
    );
    process.exit(1);
  }
}
