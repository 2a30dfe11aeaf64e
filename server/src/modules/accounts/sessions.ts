import { jwtVerify, SignJWT } from 'jose';
import type { AppContext } from '../../context.ts';
import { ProblemError } from '../../http/problem.ts';
import { addMilliseconds, DAY_MS } from '../../time/istanbulTime.ts';
import { insertSession, selectSession } from './sessionRepository.ts';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** The authenticated caller. */
export interface Viewer {
  id: string;
  sessionId: string;
  sessionExpiresAt: Date;
  isModerator: boolean;
  isProfileComplete: boolean;
  isSuspended: boolean;
  suspensionReason: string | null;
}

/** Inserts a session row and returns the JWT that names it. */
export async function createSession(
  { database, config, clock }: AppContext,
  userId: string,
): Promise<string> {
  const createdAt = clock.getNow();
  const session = {
    id: crypto.randomUUID(),
    userId,
    createdAt,
    expiresAt: addMilliseconds(createdAt, SESSION_LIFETIME_MS),
  };
  await insertSession(database, session);
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setJti(session.id)
    .setIssuedAt(createdAt)
    .setExpirationTime(session.expiresAt)
    .sign(Buffer.from(config.JWT_SECRET));
}

/** Throws `unauthorized` for a token that is malformed, expired or revoked. */
export async function authenticateToken(context: AppContext, token: string): Promise<Viewer> {
  return authenticateSession(context, await verifyToken(context, token));
}

/** `sessionId` must come from a verified token. Throws `unauthorized` once the session is revoked or expired. */
export async function authenticateSession(
  { database, clock }: AppContext,
  sessionId: string,
): Promise<Viewer> {
  const [row] = await selectSession(database, { sessionId });
  if (!row || row.expiresAt <= clock.getNow())
    throw new ProblemError('unauthorized', 'session is revoked or expired');
  return {
    id: row.id,
    sessionId,
    sessionExpiresAt: row.expiresAt,
    isModerator: row.isModerator,
    isProfileComplete: isProfileComplete(row),
    isSuspended: row.status === 'suspended',
    suspensionReason: row.suspensionReason,
  };
}

export function isProfileComplete(user: {
  displayName: string | null;
  termsAcceptedAt: Date | null;
}): boolean {
  return user.displayName !== null && user.termsAcceptedAt !== null;
}

async function verifyToken({ config, clock }: AppContext, token: string): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ jti: string }>(token, Buffer.from(config.JWT_SECRET), {
      algorithms: ['HS256'],
      requiredClaims: ['jti', 'exp'],
      currentDate: clock.getNow(),
    });
    return payload.jti;
  } catch {
    throw new ProblemError('unauthorized', 'token is invalid or expired');
  }
}
