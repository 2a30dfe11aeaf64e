import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through a Date in a keyset cursor. */
export function createInstantColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3, mode: 'date' });
}

export const createBytesColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
