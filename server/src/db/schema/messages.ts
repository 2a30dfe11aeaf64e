import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';
import { events } from './events.ts';
import { users } from './users.ts';

export const MESSAGE_KINDS = ['text', 'meeting_point', 'system'] as const;

export const SYSTEM_CODES = [
  'joined',
  'left',
  'removed',
  'time_changed',
  'place_changed',
  'cancelled',
  'point_confirmed',
] as const;
export type SystemCode = (typeof SYSTEM_CODES)[number];

/**
 * `sequence` and `changeSequence` come from one counter per room, allocated under the event's row lock,
 * so their order is the commit order. Rows are deleted only with their event.
 */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    /** The counter's value when the message was created. */
    sequence: integer().notNull(),
    /** The counter's value when the message was created or last changed. */
    changeSequence: integer().notNull(),
    /** The author, or the actor of a system line. Null after the account is deleted. */
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientMessageId: uuid(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    /** The text or the meeting point's note. Null for a system line and after erasure. */
    text: text(),
    systemCode: text({ enum: SYSTEM_CODES }),
    lat: doublePrecision(),
    lng: doublePrecision(),
    isConfirmed: boolean().notNull().default(false),
    isHidden: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    unique('messages_sequence_unique').on(table.eventId, table.sequence),
    unique('messages_change_sequence_unique').on(table.eventId, table.changeSequence),
    unique('messages_client_id_unique').on(table.senderId, table.clientMessageId),
    uniqueIndex('messages_confirmed_point_unique')
      .on(table.eventId)
      .where(sql`is_confirmed`),
    check('messages_system_line_has_code', sql`(kind = 'system') = (system_code is not null)`),
    check(
      'messages_point_has_position',
      sql`(kind = 'meeting_point') = (lat is not null and lng is not null)`,
    ),
    check('messages_only_points_confirmed', sql`kind = 'meeting_point' or not is_confirmed`),
  ],
);

export const readPositions = pgTable(
  'read_positions',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastReadSequence: integer().notNull().default(0),
    /** Messages from before the user joined are readable but never count as unread. */
    joinedSequence: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.userId] }),
    index('read_positions_user_index').on(table.userId),
  ],
);
