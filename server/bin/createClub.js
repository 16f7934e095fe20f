import { parseArgs } from 'node:util';
import { accept } from '../../common/schemas/check.js';
import {
  choice,
  email,
  record,
  REQUIRED,
  text,
  wholeNumber,
} from '../../common/schemas/fields.js';
import { clubCode } from '../../common/schemas/signIn.js';
import { languages } from '../../common/words.js';
import { provisionClub } from '../actions/clubs.js';
import { openDatabase } from '../db/database.js';
import { migrate } from '../db/migrate.js';
import { readDatabaseUrl } from './settings.js';

const USAGE = `npm run club:create -- --code C --name N --timezone Asia/Tokyo \\
  --fiscal-start 7 --language en|ja --admin-name A --admin-email E`;

const schema = record({
  code: clubCode().required(REQUIRED),
  name: text().required(REQUIRED),
  timezone: text().required(REQUIRED),
  'fiscal-start': wholeNumber(1, 12).required(REQUIRED),
  language: choice(languages).required(REQUIRED),
  'admin-name': text().required(REQUIRED),
  'admin-email': email().required(REQUIRED),
});

function readArguments() {
  const options = Object.keys(schema.fields).map(name => [
    name,
    { type: 'string' },
  ]);
  const { values } = parseArgs({ options: Object.fromEntries(options) });
  const {
    'fiscal-start': fiscalYearStartMonth,
    'admin-name': adminName,
    'admin-email': adminEmail,
    ...rest
  } = accept(schema, values);
  return { ...rest, fiscalYearStartMonth, adminName, adminEmail };
}

try {
  const facts = readArguments();
  const databaseUrl = readDatabaseUrl();
  await migrate(databaseUrl);
  const database = openDatabase(databaseUrl);
  const { club } = await provisionClub(database, facts, new Date());
  await database.close();
  process.stdout.write(
    `Created ${club.name}. Sign in with the club code ${club.code} and ${facts.adminEmail}.\n`,
  );
} catch (error) {
  process.stderr.write(
    `No club was created.\n${error.message || error.code}\n\n${USAGE}\n`,
  );
  process.exit(1);
}
