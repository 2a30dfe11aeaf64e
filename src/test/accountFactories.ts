import { startSession, type Member } from '../store/session';

export const TEST_SESSION_ID = '7b0f6a52-3c1d-4e8f-9a20-5d6c7e8f9a0b';

/** An unsigned JWT with a lifetime of 90 days. */
export function createSessionToken(sessionId = TEST_SESSION_ID): string {
  const payload = JSON.stringify({ jti: sessionId, iat: 0, exp: 90 * 24 * 60 * 60 });
  return `header.${btoa(payload).replaceAll('=', '')}.signature`;
}

export function createMember(values: Partial<Member> = {}): Member {
  return {
    id: 'user-1',
    displayName: 'Ece',
    isProfileComplete: true,
    avatarUrl: null,
    language: 'en',
    homeCity: 'İstanbul',
    interests: ['concert'],
    isModerator: false,
    hiddenBy: null,
    notifyMessages: true,
    notifyJoins: true,
    notifyArtists: true,
    notifyPriceAlerts: true,
    createdAt: '2027-01-01T09:00:00.000Z',
    ...values,
  };
}

export function signInTestMember(values: Partial<Member> = {}): Member {
  const member = createMember(values);
  startSession({ token: createSessionToken(), expiresAt: Number.MAX_SAFE_INTEGER }, member);
  return member;
}
