import { createHmac } from 'node:crypto';
import { errors, jwtVerify } from 'jose';
import type { Config } from '../../config.ts';
import type { AppContext } from '../../context.ts';
import { describeError } from '../../db/errors.ts';
import { ProblemError } from '../../http/problem.ts';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
/** jose reports an unavailable key set with these codes, or with the error that `fetch` threw. */
const KEY_SET_ERROR_CODES = [errors.JWKSTimeout.code, errors.JWKSInvalid.code, errors.JOSEError.code];

/** Checks the signature, issuer, audience and expiry, and returns the Google account id. */
export async function verifyGoogleIdToken(
  { googleKeySet, config, clock, logger }: AppContext,
  idToken: string,
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(idToken, googleKeySet, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience: config.GOOGLE_CLIENT_IDS,
      requiredClaims: ['sub', 'exp'],
      currentDate: clock.getNow(),
    });
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code))
      throw new ProblemError('invalid_id_token', `idToken is invalid: ${error.message}`);
    logger.warn({ error: describeError(error) }, 'Google key set request failed');
    throw new ProblemError('service_unavailable', "Google's signing keys are unavailable");
  }
}

/** Recognises a Google account without storing its id. The prefix separates this use of the key. */
export function hashGoogleSub(config: Config, googleSub: string): string {
  return createHmac('sha256', config.JWT_SECRET).update(`banned-identity:${googleSub}`).digest('hex');
}
