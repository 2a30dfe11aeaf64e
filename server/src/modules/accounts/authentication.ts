import type { AppContext } from '../../context.ts';
import { ProblemError } from '../../http/problem.ts';
import { closeSockets } from '../../realtime/publish.ts';
import type { Language } from '../../vocabulary.ts';
import { hashGoogleSub, verifyGoogleIdToken } from './googleIdentity.ts';
import { mapUser } from './profile.ts';
import { isIdentityBanned, upsertUser } from './repository.ts';
import type { SignInResult } from './schemas.ts';
import { deleteSession } from './sessionRepository.ts';
import { createSession } from './sessions.ts';

/** Starts a session, creating the account with `language` on the first sign-in. */
export async function signInWithGoogle(
  context: AppContext,
  idToken: string,
  language: Language,
): Promise<SignInResult> {
  const googleSub = await verifyGoogleIdToken(context, idToken);
  const user = await context.database.transaction(async (transaction) => {
    // The upsert waits for a concurrent deletion of this account, so the check then sees its ban.
    const row = await upsertUser(transaction, { googleSub, language, createdAt: context.clock.getNow() });
    if (await isIdentityBanned(transaction, hashGoogleSub(context.config, googleSub)))
      throw new ProblemError('account_suspended', 'account was deleted while suspended', { reason: '' });
    return row;
  });

  const token = await createSession(context, user.id);
  if (user.status === 'suspended')
    throw new ProblemError('account_suspended', 'account is suspended', {
      reason: user.suspensionReason ?? '',
      token,
    });
  return { token, user: mapUser(user) };
}

/** Does nothing for an unknown id. */
export function revokeSession({ database }: AppContext, sessionId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    if (await deleteSession(transaction, sessionId)) await closeSockets(transaction, { sessionId });
  });
}
