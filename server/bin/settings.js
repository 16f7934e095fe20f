import { existsSync } from 'node:fs';
import { number, object, string } from 'yup';
import { APP_SCHEME } from '../../common/addresses.js';

const address = (...protocols) =>
  string()
    .required(({ path }) => `${path} is not set`)
    .test({
      message: ({ path }) =>
        `${path} must be an address starting with ${protocols.join('// or ')}//`,
      test: value => !value || protocols.includes(URL.parse(value)?.protocol),
    });

const count = (min, max) => {
  const message = ({ path }) =>
    `${path} must be a whole number from ${min} to ${max}`;
  return number()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
};

const SENDER = /^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/;

const FINGERPRINTS = /^(([\dA-F]{2}:){31}[\dA-F]{2}(, *(?!$)|$))+$/;

const schema = object({
  DATABASE_URL: address('postgres:', 'postgresql:'),
  PUBLIC_URL: address('https:', 'http:').test({
    message:
      'PUBLIC_URL must have no path: Tsudoi needs a host name of its own',
    test: value => (URL.parse(value)?.pathname ?? '/') === '/',
  }),
  SMTP_URL: address('smtp:', 'smtps:').test({
    message: 'SMTP_URL must name a host',
    test: value => URL.parse(value)?.hostname !== '',
  }),
  MAIL_FROM: string()
    .required('MAIL_FROM is not set')
    .matches(
      SENDER,
      'MAIL_FROM must be like club@example.org or Our Club <club@example.org>',
    ),
  SMTP_CONNECTIONS: count(1, 20),
  MAIL_PER_MINUTE: count(5, 60_000),
  PHONE_APP_ID: string()
    .matches(
      /^[\w-]+(\.[\w-]+)+$/,
      'PHONE_APP_ID must be like org.example.club',
    )
    .default(APP_SCHEME),
  APPLE_TEAM_ID: string().matches(
    /^[\dA-Z]{10}$/,
    'APPLE_TEAM_ID must be ten capital letters and digits',
  ),
  ANDROID_FINGERPRINTS: string()
    .uppercase()
    .matches(
      FINGERPRINTS,
      'ANDROID_FINGERPRINTS must be 32 pairs like 14:6D:E9, with a comma before another',
    ),
  PORT: count(0, 65535).default(3000),
  HOST: string().default('127.0.0.1'),
  TRUST_PROXY: count(0, 10).default(0),
  LOG_LEVEL: string()
    .oneOf(['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'])
    .default('info'),
});

function read(wanted) {
  if (existsSync('.env')) process.loadEnvFile();
  const given = Object.keys(wanted.fields).map(name => [
    name,
    process.env[name] || undefined,
  ]);
  try {
    return wanted.validateSync(Object.fromEntries(given), {
      abortEarly: false,
    });
  } catch (cause) {
    const advice =
      'Settings come from the environment or .env; see .env.example.';
    throw new Error([...cause.errors, advice].join('\n'), { cause });
  }
}

export const readDatabaseUrl = () =>
  read(schema.pick(['DATABASE_URL'])).DATABASE_URL;

export function readSettings() {
  const settings = read(schema);
  return {
    databaseUrl: settings.DATABASE_URL,
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    smtpConnections: settings.SMTP_CONNECTIONS,
    mailPerMinute: settings.MAIL_PER_MINUTE,
    phoneApp: {
      id: settings.PHONE_APP_ID,
      appleTeamId: settings.APPLE_TEAM_ID,
      androidFingerprints: settings.ANDROID_FINGERPRINTS?.split(/, */),
    },
    port: settings.PORT,
    host: settings.HOST,
    trustProxy: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
  };
}
