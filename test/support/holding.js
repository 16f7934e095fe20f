import { expect } from '@playwright/test';

/**
 * Holds up whatever writes to `table` until `work` ends. `work` gets a function
 * that resolves once a statement is held, so a fault can strike at that moment.
 */
export const whileHolding = (database, table, work) =>
  database.transaction(async holder => {
    await holder.run(`lock table ${table} in exclusive mode`);
    const held = () =>
      database.run(
        `select from pg_locks join pg_database d on d.oid = database
         where datname = current_database() and relation = $table::regclass and not granted`,
        { table },
      );
    return work(() =>
      expect.poll(held, { intervals: [20] }).toBeGreaterThan(0),
    );
  });

export const waitingStatements = database =>
  database.run(
    `select from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock'`,
  );
