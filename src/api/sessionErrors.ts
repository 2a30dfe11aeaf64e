import { isAxiosError } from 'axios';
import { endSession, getCredentials, suspendSession } from '../store/session';
import { getProblem } from './problem';

/** Ends or suspends the session when the server refuses its token. */
export function handleSessionError(error: unknown): void {
  const credentials = getCredentials();
  if (!credentials || !isAxiosError(error)) return;
  // A late answer to a request from an earlier session must not end the current one.
  if (error.config?.headers.Authorization !== `Bearer ${credentials.token}`) return;

  const problem = getProblem(error);
  if (problem?.code === 'unauthorized') endSession({ hasExpired: true });
  if (problem?.code === 'account_suspended') suspendSession(credentials, problem.reason ?? '');
}
