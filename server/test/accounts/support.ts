import type { JWTPayload } from 'jose';
import type { TestServer } from '../support/testServer.ts';

export async function requestSignIn(server: TestServer, claims: JWTPayload) {
  return server.visitor.post('/auth/google').send({ idToken: await server.googleIssuer.signIdToken(claims) });
}
