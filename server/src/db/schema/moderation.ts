import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';
import { HIDING_CAUSES } from '../../vocabulary.ts';
import { events } from './events.ts';
import { messages } from './messages.ts';
import { users } from './users.ts';

export const TARGET_TYPES = ['user', 'event', 'message'] as const;
export const REPORT_REASONS = ['spam', 'abuse', 'inappropriate', 'other'] as const;
export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;
export const ACTION_TYPES = ['hide', 'suspend', 'dismiss'] as const;

/** One row per reported target, for all its reports and actions. It holds no copy of the content. */
export const moderationCases = pgTable(
  'moderation_cases',
  {
    id: uuid().primaryKey().defaultRandom(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    /** Null after a reported user is deleted. */
    targetId: uuid()
      .unique('moderation_cases_one_per_target')
      .generatedAlwaysAs(sql`coalesce(message_id, event_id, author_id)`),
    /** The reported user, the host or the sender. Null for a listed event and a deleted account. */
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The reported event, or the room of the reported message. */
    eventId: uuid().references(() => events.id, { onDelete: 'cascade' }),
    messageId: uuid().references(() => messages.id, { onDelete: 'cascade' }),
    /** Why the target's `isHidden` flag is set. */
    hiddenBy: text({ enum: HIDING_CAUSES }),
  },
  (table) => [
    index('moderation_cases_author_index').on(table.authorId),
    index('moderation_cases_event_index').on(table.eventId),
    index('moderation_cases_message_index').on(table.messageId),
    check(
      'moderation_cases_columns_match_type',
      sql`(target_type = 'user') = (event_id is null) and (target_type = 'message') = (message_id is not null)`,
    ),
  ],
);

export const moderationActions = pgTable(
  'moderation_actions',
  {
    /** Ascends in the order of the actions. */
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    caseId: uuid()
      .notNull()
      .references(() => moderationCases.id, { onDelete: 'cascade' }),
    type: text({ enum: ACTION_TYPES }).notNull(),
    /** Shown to the suspended user, and erased with their account. */
    reason: text(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: createInstantColumn().notNull(),
    undoneById: uuid().references(() => users.id, { onDelete: 'set null' }),
    undoneAt: createInstantColumn(),
  },
  (table) => [
    index('moderation_actions_case_index').on(table.caseId),
    index('moderation_actions_moderator_index').on(table.moderatorId),
    index('moderation_actions_undone_by_index').on(table.undoneById),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    caseId: uuid()
      .notNull()
      .references(() => moderationCases.id, { onDelete: 'cascade' }),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    /** Erased with the reporter's or the author's account. */
    note: text(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    /** The action that closed the report. */
    actionId: integer().references(() => moderationActions.id, { onDelete: 'cascade' }),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('reports_one_open_per_reporter')
      .on(table.caseId, table.reporterId)
      .where(sql`status = 'open'`),
    index('reports_case_index').on(table.caseId),
    index('reports_reporter_index').on(table.reporterId),
    index('reports_action_index').on(table.actionId),
    check('reports_closed_by_action', sql`(status = 'open') = (action_id is null)`),
  ],
);
