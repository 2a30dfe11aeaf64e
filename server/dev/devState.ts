import type pg from 'pg';

/** Holds one row. The table's presence marks a database as seeded by the dev server. */
export const DEV_STATE_TABLE = 'dev.state';

export async function createDevState(client: pg.Client): Promise<void> {
  await client.query(`
    create schema if not exists dev;
    create table if not exists ${DEV_STATE_TABLE} as select 0 as advanced_day_count`);
}

/** The number of times that POST /dev/advance-day has been called on this database. */
export async function getAdvancedDayCount(pool: pg.Pool): Promise<number> {
  const { rows } = await pool.query<{ count: number }>(
    `select advanced_day_count as count from ${DEV_STATE_TABLE}`,
  );
  return rows[0]!.count;
}

export async function incrementAdvancedDayCount(pool: pg.Pool): Promise<void> {
  await pool.query(`update ${DEV_STATE_TABLE} set advanced_day_count = advanced_day_count + 1`);
}
