import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Access, Route } from '../../src/http/route.ts';
import { routes } from '../../src/routes.ts';
import { createMember } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const TOKEN_FACTORIES = {
  visitor: () => Promise.resolve(undefined),
  invalidToken: () => Promise.resolve('invalid'),
  suspended: async () => (await createMember(server, { status: 'suspended', isModerator: true })).token,
  incomplete: async () => (await createMember(server, { termsAcceptedAt: null })).token,
  member: async () => (await createMember(server)).token,
  moderator: async () => (await createMember(server, { isModerator: true })).token,
};
type Caller = keyof typeof TOKEN_FACTORIES;

const ACCESS_PROBLEM_CODES = ['unauthorized', 'account_suspended', 'profile_incomplete', 'forbidden'];
const SESSION_REFUSALS = { visitor: 'unauthorized', invalidToken: 'unauthorized' };
const ACCOUNT_REFUSALS = { ...SESSION_REFUSALS, suspended: 'account_suspended' };
const MEMBER_REFUSALS = { ...ACCOUNT_REFUSALS, incomplete: 'profile_incomplete' };
const EXPECTED_REFUSALS: Record<Access, Partial<Record<Caller, string>>> = {
  anonymous: {},
  public: { invalidToken: 'unauthorized', suspended: 'account_suspended' },
  session: SESSION_REFUSALS,
  account: ACCOUNT_REFUSALS,
  member: MEMBER_REFUSALS,
  moderator: { ...MEMBER_REFUSALS, member: 'forbidden' },
};

function formatRoute({ method, path }: Route) {
  return `${method.toUpperCase()} ${path}`;
}

/** Calls `route` with random ids and no body, and returns the access problem code that each caller gets. */
async function collectRefusals(route: Route) {
  const refusals: Record<string, string> = {};
  for (const [caller, createToken] of Object.entries(TOKEN_FACTORIES)) {
    const token = await createToken();
    const { body } = await server.visitor[route.method](route.path.replace(/:\w+/g, randomUUID())).set(
      token ? { Authorization: `Bearer ${token}` } : {},
    );
    if (ACCESS_PROBLEM_CODES.includes(body.code)) refusals[caller] = body.code;
  }
  return refusals;
}

describe('route access', () => {
  it.each(routes.map((route) => [formatRoute(route), route.access, route] as const))(
    '%s enforces access level %s',
    async (_, access, route) => {
      expect(await collectRefusals(route)).toEqual(EXPECTED_REFUSALS[access]);
    },
  );

  it('opens only sign-in and account management writes to non-members', () => {
    const openWrites = routes.filter(
      ({ method, access }) => method !== 'get' && access !== 'member' && access !== 'moderator',
    );
    expect(openWrites.map(formatRoute)).toEqual([
      'POST /auth/google',
      'POST /auth/sign-out',
      'POST /auth/revoke',
      'PATCH /me',
      'DELETE /me',
    ]);
  });

  it('serves every /moderation route to moderators only', () => {
    const exposedRoutes = routes.filter(
      ({ path, access }) => path.startsWith('/moderation') && access !== 'moderator',
    );
    expect(exposedRoutes.map(formatRoute)).toEqual([]);
  });

  it('has no test login', async () => {
    await server.visitor.post('/dev/id-token').send({ sub: 'dev-member' }).expect(404);
  });
});
