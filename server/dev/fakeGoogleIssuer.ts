import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';
import type { Clock } from '../src/context.ts';

export const FAKE_GOOGLE_CLIENT_ID = 'fuaye-dev.apps.googleusercontent.com';
const TOKEN_LIFETIME_SECONDS = 3600;

export interface FakeGoogleIssuer {
  keySet: JWTVerifyGetKey;
  /** Signs an ID token with valid defaults, which `claims` may override. */
  signIdToken(claims: JWTPayload): Promise<string>;
}

export async function createFakeGoogleIssuer(clock: Clock): Promise<FakeGoogleIssuer> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return {
    keySet: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),
    signIdToken(claims) {
      const iat = Math.floor(clock.getNow().getTime() / 1000);
      return new SignJWT({
        iss: 'https://accounts.google.com',
        aud: FAKE_GOOGLE_CLIENT_ID,
        iat,
        exp: iat + TOKEN_LIFETIME_SECONDS,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey);
    },
  };
}
