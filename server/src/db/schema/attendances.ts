import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';
import { events } from './events.ts';
import { users } from './users.ts';

export const ATTENDANCE_STATES = ['going', 'left', 'removed'] as const;

export const attendances = pgTable(
  'attendances',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    state: text({ enum: ATTENDANCE_STATES }).notNull(),
    joinedAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.userId] }),
    index('attendances_user_index').on(table.userId),
  ],
);
