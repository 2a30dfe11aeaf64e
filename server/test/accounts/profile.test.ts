import { isNotNull } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/db/schema/users.ts';
import { createMember } from '../support/factories.ts';
import { uploadImage } from '../support/images.ts';
import { startTestServer } from '../support/testServer.ts';
import { requestSignIn } from './support.ts';

const server = await startTestServer();

function selectPushTokens() {
  return server.database
    .select({ userId: sessions.userId, pushToken: sessions.pushToken })
    .from(sessions)
    .where(isNotNull(sessions.pushToken));
}

describe('PATCH /me', () => {
  it('completes the profile only with both a name and accepted terms', async () => {
    const { api } = await createMember(server, { displayName: null, termsAcceptedAt: null });
    expect((await api.patch('/me').send({ displayName: 'Ece' })).body.isProfileComplete).toBe(false);
    expect((await api.patch('/me').send({ termsAccepted: true })).body.isProfileComplete).toBe(true);
  });

  it('stores the given settings and keeps the others', async () => {
    const { api } = await createMember(server, { displayName: 'Ece' });
    const changes = { language: 'de', interests: ['walk', 'concert'], notifyPriceAlerts: false };
    await api.patch('/me').send(changes).expect(200);
    expect((await api.get('/me')).body).toMatchObject({ ...changes, displayName: 'Ece', notifyJoins: true });
  });

  it('accepts an empty change', async () => {
    const { api } = await createMember(server);
    await api.patch('/me').send({}).expect(200);
  });

  it.each([
    ['IZMIR', 'İzmir'],
    [null, null],
  ])('stores homeCity %s as %s', async (homeCity, expectedCity) => {
    const { api } = await createMember(server, { homeCityId: 6 });
    expect((await api.patch('/me').send({ homeCity })).body.homeCity).toBe(expectedCity);
  });

  it.each([
    ['  Ece \n Yılmaz ', 'Ece Yılmaz'],
    ['Gu\u0308l', 'Gül'],
    ['\u202eEce', 'Ece'],
    ['ş'.repeat(30), 'ş'.repeat(30)],
  ])('stores displayName %j as %j', async (displayName, expectedName) => {
    const { api } = await createMember(server);
    expect((await api.patch('/me').send({ displayName })).body.displayName).toBe(expectedName);
  });

  it.each([
    { displayName: ' E ' },
    { displayName: 'e'.repeat(31) },
    { displayName: '\u200b\u200b' },
    { termsAccepted: false },
    { interests: [] },
    { interests: ['opera'] },
    { homeCity: 'Berlin' },
    { language: 'it' },
    { isModerator: true },
  ])('refuses %j and names the field', async (changes) => {
    const { api } = await createMember(server);
    const { body } = await api.patch('/me').send(changes).expect(400);
    expect(body.detail).toContain(Object.keys(changes)[0]);
  });

  it('sets the avatar', async () => {
    const member = await createMember(server);
    const image = await uploadImage(member);
    expect((await member.api.patch('/me').send({ avatarImageId: image.id })).body.avatarUrl).toBe(image.url);
  });

  it('removes the avatar', async () => {
    const member = await createMember(server, { avatarUrl: 'https://fuaye.example/images/avatar' });
    expect((await member.api.patch('/me').send({ avatarImageId: null })).body.avatarUrl).toBeNull();
  });

  it("refuses another user's image as the avatar", async () => {
    const image = await uploadImage(await createMember(server));
    const { api } = await createMember(server);
    expect((await api.patch('/me').send({ avatarImageId: image.id })).body.code).toBe('invalid_image');
  });
});

describe('pushToken', () => {
  it('moves to the session that sent it last', async () => {
    const [firstMember, secondMember] = [await createMember(server), await createMember(server)];
    await firstMember.api.patch('/me').send({ pushToken: 'phone' }).expect(200);
    await secondMember.api.patch('/me').send({ pushToken: 'phone' }).expect(200);
    expect(await selectPushTokens()).toEqual([{ userId: secondMember.id, pushToken: 'phone' }]);
  });

  it('ends on one session when several send it at once', async () => {
    const members = await Promise.all([1, 2, 3, 4].map(() => createMember(server)));
    await Promise.all(members.map(({ api }) => api.patch('/me').send({ pushToken: 'phone' }).expect(200)));
    expect(await selectPushTokens()).toHaveLength(1);
  });

  it('is kept per session of one account', async () => {
    const member = await createMember(server);
    const { body } = await requestSignIn(server, { sub: member.googleSub });
    await member.api.patch('/me').send({ pushToken: 'phone' });
    await server.visitor.patch('/me').auth(body.token, { type: 'bearer' }).send({ pushToken: 'tablet' });
    await member.api.post('/auth/sign-out');
    expect(await selectPushTokens()).toEqual([{ userId: member.id, pushToken: 'tablet' }]);
  });
});
