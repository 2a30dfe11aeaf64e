import type { JWTPayload } from 'jose';
import sharp from 'sharp';
import type { TestMember } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';

export async function requestSignIn(server: TestServer, claims: JWTPayload) {
  return server.visitor.post('/auth/google').send({ idToken: await server.googleIssuer.signIdToken(claims) });
}

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

export function postImage(member: TestMember, data: Buffer) {
  return member.api.post('/images').type('image/jpeg').send(data);
}

export async function uploadImage(member: TestMember): Promise<{ id: string; url: string }> {
  return (await postImage(member, await createImage().toBuffer()).expect(201)).body;
}
