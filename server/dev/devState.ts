import type pg from 'pg';

/** Holds one row. The table's presence marks a database as seeded by the dev server. */
export const DEV_STATE_TABLE = 'dev.state';

type Queryable = pg.Pool | pg.Client;

export async function createDevState(client: Queryable): Promise<void> {
  await client.query(`
    create schema if not exists dev;
    create table if not exists ${DEV_STATE_TABLE} as select 0 as advanced_day_count`);
}

/** The number of times that POST /dev/advance-day has been called on this database. */
export async function getAdvancedDayCount(client: Queryable): Promise<number> {
  const { rows } = await client.query<{ count: number }>(
    `select advanced_day_count as count from ${DEV_STATE_TABLE}`,
  );
  return rows[0]!.count;
}

export async function incrementAdvancedDayCount(client: Queryable): Promise<void> {
  await client.query(`update ${DEV_STATE_TABLE} set advanced_day_count = advanced_day_count + 1`);
}
