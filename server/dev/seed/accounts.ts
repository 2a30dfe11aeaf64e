import type { AppContext } from '../../src/context.ts';
import { users } from '../../src/db/schema/users.ts';

const ISTANBUL_ID = 34;

/** `googleSub` is the `sub` for POST /dev/id-token. */
export const DEV_ACCOUNTS = {
  member: { googleSub: 'dev-member', displayName: 'Ece', interests: ['concert', 'theatre', 'walk'] },
  host: { googleSub: 'dev-host', displayName: 'Deniz', interests: ['festival', 'walk', 'breakfast'] },
  moderator: {
    googleSub: 'dev-moderator',
    displayName: 'Mert',
    interests: ['standup', 'match'],
    isModerator: true,
  },
} satisfies Record<string, Partial<typeof users.$inferInsert>>;

/** Creates the missing dev logins with completed profiles and leaves existing ones as they are. */
export async function seedAccounts({ database, clock }: AppContext): Promise<void> {
  const now = clock.getNow();
  await database
    .insert(users)
    .values(
      Object.values(DEV_ACCOUNTS).map((account) => ({
        ...account,
        homeCityId: ISTANBUL_ID,
        termsAcceptedAt: now,
        createdAt: now,
      })),
    )
    .onConflictDoNothing();
}
