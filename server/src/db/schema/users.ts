import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { CATEGORIES, LANGUAGES } from '../../vocabulary.ts';
import { createInstantColumn } from '../columns.ts';
import { cities } from './cities.ts';

/** Account deletion removes the row; references to it cascade or become null. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    googleSub: text().notNull().unique(),
    /** Null until the first sign-in is completed. */
    displayName: text(),
    termsAcceptedAt: createInstantColumn(),
    avatarUrl: text(),
    language: text({ enum: LANGUAGES }).notNull().default('tr'),
    homeCityId: smallint().references(() => cities.id),
    interests: text({ enum: CATEGORIES })
      .array()
      .notNull()
      .default(sql`'{}'`),
    isModerator: boolean().notNull().default(false),
    status: text({ enum: ['active', 'suspended'] })
      .notNull()
      .default('active'),
    suspensionReason: text(),
    /** Written only by moderation. The user can use the app, but nobody else sees them or their content. */
    isHidden: boolean().notNull().default(false),
    notifyMessages: boolean().notNull().default(true),
    notifyJoins: boolean().notNull().default(true),
    notifyArtists: boolean().notNull().default(true),
    notifyPriceAlerts: boolean().notNull().default(true),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('users_withheld_index')
      .on(table.id)
      .where(sql`status = 'suspended' or is_hidden`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    pushToken: text().unique(),
    createdAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

/** Google accounts whose user was deleted while suspended. They cannot sign in again. */
export const bannedIdentities = pgTable('banned_identities', {
  /** `hashGoogleSub` of the Google account id. */
  googleSubHash: text().primaryKey(),
  createdAt: createInstantColumn().notNull(),
});
