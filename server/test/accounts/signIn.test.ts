import { decodeJwt, errors, UnsecuredJWT } from 'jose';
import { describe, expect, it, vi } from 'vitest';
import { createFakeGoogleIssuer, FAKE_GOOGLE_CLIENT_ID } from '../../dev/fakeGoogleIssuer.ts';
import { sessions, users } from '../../src/db/schema/users.ts';
import { pruneAccountDataJob } from '../../src/modules/accounts/jobs.ts';
import { addMilliseconds, DAY_MS } from '../../src/time/istanbulTime.ts';
import { createMember } from '../support/factories.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';
import { requestSignIn } from './support.ts';

const server = await startTestServer({ GOOGLE_CLIENT_IDS: `${FAKE_GOOGLE_CLIENT_ID},android-client` });

function requestMe(token: string) {
  return server.visitor.get('/me').auth(token, { type: 'bearer' });
}

describe('POST /auth/google', () => {
  it('creates an incomplete account with a working session on the first sign-in', async () => {
    const { status, body } = await requestSignIn(server, { sub: 'new' });
    expect(status).toBe(200);
    expect(body.user).toMatchObject({ displayName: null, isProfileComplete: false, isModerator: false });
    await requestMe(body.token).expect(200, body.user);
  });

  it('returns the existing account on a later sign-in', async () => {
    const member = await createMember(server, { displayName: 'Ece' });
    const { body } = await requestSignIn(server, { sub: member.googleSub });
    expect(body.user).toMatchObject({ id: member.id, displayName: 'Ece', isProfileComplete: true });
  });

  it('creates one account for simultaneous first sign-ins', async () => {
    const responses = await Promise.all([1, 2, 3, 4].map(() => requestSignIn(server, { sub: 'new' })));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(await server.database.$count(users)).toBe(1);
  });

  it.each([{ aud: 'android-client' }, { iss: 'accounts.google.com' }])('accepts %o', async (claims) => {
    expect((await requestSignIn(server, { sub: 'new', ...claims })).status).toBe(200);
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: TEST_NOW.getTime() / 1000 - 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_, claims) => {
    const { body } = await requestSignIn(server, { sub: 'new', ...claims });
    expect(body).toMatchObject({ status: 401, code: 'invalid_id_token' });
  });

  it.each([
    [
      'signed with another key',
      async () => (await createFakeGoogleIssuer(server.clock)).signIdToken({ sub: 'new' }),
    ],
    ['without a signature', () => Promise.resolve(new UnsecuredJWT({ sub: 'new' }).encode())],
    ['that is malformed', () => Promise.resolve('not-a-token')],
  ])('refuses a token %s', async (_, createIdToken) => {
    const { body } = await server.visitor.post('/auth/google').send({ idToken: await createIdToken() });
    expect(body).toMatchObject({ status: 401, code: 'invalid_id_token' });
  });

  it.each([new errors.JWKSTimeout(), new TypeError('fetch failed')])(
    'answers 503 when the key set request fails with %s',
    async (error) => {
      vi.spyOn(server.context, 'googleKeySet').mockRejectedValueOnce(error);
      expect((await requestSignIn(server, { sub: 'new' })).body.code).toBe('service_unavailable');
    },
  );

  it('answers a suspended account with the reason and a session that reads nothing', async () => {
    const member = await createMember(server, { status: 'suspended', suspensionReason: 'Spam' });
    const { body } = await requestSignIn(server, { sub: member.googleSub });
    expect(body).toMatchObject({ status: 403, code: 'account_suspended', reason: 'Spam' });
    await requestMe(body.token).expect(403);
  });

  it('deletes an abandoned first sign-in after a day', async () => {
    const member = await createMember(server);
    await requestSignIn(server, { sub: 'abandoned' });
    server.clock.now = addMilliseconds(TEST_NOW, DAY_MS);
    await pruneAccountDataJob.run(server.context, {});
    expect(await server.database.select().from(users)).toMatchObject([{ id: member.id }]);
  });
});

describe('sessions', () => {
  it('revokes only the calling session on sign-out', async () => {
    const member = await createMember(server);
    const { body: otherSession } = await requestSignIn(server, { sub: member.googleSub });
    await member.api.post('/auth/sign-out').expect(204);
    await member.api.get('/me').expect(401);
    await requestMe(otherSession.token).expect(200);
  });

  it('revokes a session by its id, without the token', async () => {
    const [member, otherMember] = [await createMember(server), await createMember(server)];
    await server.visitor
      .post('/auth/revoke')
      .send({ sessionId: decodeJwt(member.token).jti })
      .expect(204);
    await member.api.get('/me').expect(401);
    await otherMember.api.get('/me').expect(200);
  });

  it('expires after 90 days', async () => {
    const member = await createMember(server);
    server.clock.now = addMilliseconds(TEST_NOW, 90 * DAY_MS);
    await member.api.get('/me').expect(401);
  });

  it('is deleted by the daily job once expired', async () => {
    await createMember(server);
    server.clock.now = addMilliseconds(TEST_NOW, 90 * DAY_MS);
    const recentMember = await createMember(server);
    await pruneAccountDataJob.run(server.context, {});
    expect(await server.database.select().from(sessions)).toMatchObject([{ userId: recentMember.id }]);
  });
});
