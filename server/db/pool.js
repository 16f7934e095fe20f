import pg from 'pg';

export const CONNECT_TIMEOUT_MS = 5000;

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

// Rows read as the API sends them, and as PostgreSQL writes them inside JSON.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(TIMESTAMPTZ, text =>
  text.replace(' ', 'T').replace(/[+-]\d\d$/, '$&:00'),
);

export function createPool(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Long enough to keep a connection's prepared statements between visits.
    idleTimeoutMillis: 600_000,
    keepAlive: true,
    options: '-c jit=off -c datestyle=iso',
    types,
  });
  // Unheard, a dropped connection would end the process.
  const note = error =>
    log?.warn({ code: error.code }, 'database connection lost');
  pool.on('error', note);
  pool.on('connect', client => client.on('error', note));
  return pool;
}
