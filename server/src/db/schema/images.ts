import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createBytesColumn, createInstantColumn } from '../columns.ts';
import { users } from './users.ts';

/** Uploaded avatars and meetup photos, as JPEG without metadata. */
export const images = pgTable(
  'images',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    data: createBytesColumn().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index('images_owner_index').on(table.ownerId, table.createdAt)],
);
