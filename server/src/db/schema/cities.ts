import { pgTable, smallint, text } from 'drizzle-orm/pg-core';

export const cities = pgTable('cities', {
  /** The province's licence plate code. */
  id: smallint().primaryKey(),
  name: text().notNull().unique(),
});
