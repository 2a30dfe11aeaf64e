import type { AppContext } from '../../context.ts';
import type { Executor } from '../../db/client.ts';
import { ProblemError } from '../../http/problem.ts';
import { refreshUserMessages } from '../chat/senderChanges.ts';
import { resolveImageUrl } from '../images/service.ts';
import { getCity } from '../places/cities.ts';
import { selectUser, updateUserRow, type ProfileRow } from './repository.ts';
import type { User, UserChanges } from './schemas.ts';
import { assignPushToken } from './sessionRepository.ts';
import { isProfileComplete, type Viewer } from './sessions.ts';

export async function getUser(executor: Executor, userId: string): Promise<User> {
  const row = await selectUser(executor, userId);
  if (!row) throw new ProblemError('unauthorized', 'account is deleted');
  return mapUser(row);
}

export function updateUser(
  { database, config, clock }: AppContext,
  viewer: Viewer,
  { termsAccepted, avatarImageId, homeCity, interests, pushToken, ...columns }: UserChanges,
): Promise<User> {
  return database.transaction(async (transaction) => {
    const avatarUrl = avatarImageId && (await resolveImageUrl(transaction, config, avatarImageId, viewer.id));
    const user = await getUser(transaction, viewer.id);
    if (isChanged(user.displayName, columns.displayName) || isChanged(user.avatarUrl, avatarUrl))
      await refreshUserMessages(transaction, viewer.id);
    await updateUserRow(transaction, viewer.id, {
      ...columns,
      homeCityId: homeCity,
      interests: interests && [...new Set(interests)],
      termsAcceptedAt: termsAccepted && clock.getNow(),
      avatarUrl,
    });
    if (pushToken !== undefined) await assignPushToken(transaction, viewer.sessionId, pushToken);
    return getUser(transaction, viewer.id);
  });
}

function isChanged(storedValue: string | null, newValue: string | null | undefined): boolean {
  return newValue !== undefined && newValue !== storedValue;
}

export function mapUser(row: ProfileRow): User {
  return {
    id: row.id,
    displayName: row.displayName,
    isProfileComplete: isProfileComplete(row),
    avatarUrl: row.avatarUrl,
    language: row.language,
    homeCity: row.homeCityId === null ? null : getCity(row.homeCityId).name,
    interests: row.interests,
    isModerator: row.isModerator,
    hiddenBy: row.hiddenBy,
    notifyMessages: row.notifyMessages,
    notifyJoins: row.notifyJoins,
    notifyArtists: row.notifyArtists,
    notifyPriceAlerts: row.notifyPriceAlerts,
    createdAt: row.createdAt.toISOString(),
  };
}
