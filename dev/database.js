import pg from 'pg';

export const databaseUrl =
  process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/tsudoi_dev';

/** The address of another database on the same server. */
export const urlOf = name =>
  Object.assign(new URL(databaseUrl), { pathname: name }).href;

const nameOf = url =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

async function runOn(connectionString, sql) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

const NO_SUCH_DATABASE = '3D000';

export const ensureDatabase = url =>
  runOn(url, 'select').catch(error => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return runOn(
      urlOf('postgres'),
      `create database ${nameOf(url)} encoding 'UTF8' template template0`,
    );
  });

export const dropDatabase = url =>
  runOn(urlOf('postgres'), `drop database ${nameOf(url)} with (force)`);
