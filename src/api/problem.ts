import { isAxiosError } from 'axios';
import type { Problem } from './generated';

const GATEWAY_STATUSES = [502, 503, 504];

/** The server's problem+json body, if `error` carries one. */
export function getProblem(error: unknown): Problem | undefined {
  const body = isAxiosError<Problem | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

/** No response arrived, or a proxy or the server reported that it cannot serve. */
export function isUnreachableError(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || GATEWAY_STATUSES.includes(error.response.status));
}
