import type { AppContext } from '../context.ts';
import { authenticateToken, type Viewer } from '../modules/accounts/sessions.ts';
import { ProblemError } from './problem.ts';
import type { Access } from './route.ts';

/** Returns the caller, or null for a visitor; throws a 401 or 403 problem when `access` is not met. */
export async function authorizeRequest(
  context: AppContext,
  access: Access,
  authorizationHeader: string | undefined,
): Promise<Viewer | null> {
  if (access === 'anonymous' || (access === 'public' && !authorizationHeader)) return null;
  const token = authorizationHeader?.match(/^Bearer (.+)$/i)?.[1];
  if (!token) throw new ProblemError('unauthorized', 'Authorization header must be "Bearer <token>"');

  const viewer = await authenticateToken(context, token);
  assertAccess(viewer, access);
  return viewer;
}

export function assertAccess(viewer: Viewer, access: Access): void {
  if (access === 'session') return;
  if (viewer.isSuspended) {
    throw new ProblemError('account_suspended', 'account is suspended', {
      reason: viewer.suspensionReason ?? '',
    });
  }
  if ((access === 'member' || access === 'moderator') && !viewer.isProfileComplete) {
    throw new ProblemError('profile_incomplete', 'displayName and termsAccepted must be set with PATCH /me');
  }
  if (access === 'moderator' && !viewer.isModerator)
    throw new ProblemError('forbidden', 'isModerator must be true');
}
