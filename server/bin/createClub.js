import { Refusal } from '../../common/Refusal.js';
import {
  choice,
  email,
  record,
  REQUIRED,
  text,
  wholeNumber,
} from '../../common/schemas/fields.js';
import { kinds } from '../../common/schemas/members.js';
import { clubCode } from '../../common/schemas/signIn.js';
import { languages } from '../../common/words.js';
import { provisionClub } from '../actions/clubs.js';
import { isKnownTimezone } from '../queries/unscoped/clubs.js';
import { runCommand } from './command.js';

const USAGE = `npm run club:create -- --code C --name N --timezone Asia/Tokyo \\
  --fiscal-start 7 --language en|ja --admin-name A --admin-email E \\
  [--admin-kind member|honorary|staff]`;

const schema = record({
  code: clubCode().required(REQUIRED),
  name: text().required(REQUIRED),
  timezone: text().required(REQUIRED),
  'fiscal-start': wholeNumber(1, 12).required(REQUIRED),
  language: choice(languages).required(REQUIRED),
  'admin-name': text().required(REQUIRED),
  'admin-email': email().required(REQUIRED),
  'admin-kind': choice(kinds),
});

await runCommand(USAGE, schema, async (database, options) => {
  const {
    'fiscal-start': fiscalYearStartMonth,
    'admin-name': adminName,
    'admin-email': adminEmail,
    'admin-kind': adminKind,
    ...rest
  } = options;
  if (!(await isKnownTimezone(database, options.timezone)))
    throw Refusal.ofFields({ timezone: { code: 'signIn.unknownTimezone' } });
  const { club } = await provisionClub(
    database,
    { ...rest, fiscalYearStartMonth, adminName, adminEmail, adminKind },
    new Date(),
  );
  return `Created ${club.name}. Sign in with the club code ${club.code} and ${adminEmail}.`;
});
