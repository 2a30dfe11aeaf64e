import { updateMe } from '../../api/generated';
import type { PushGateway } from '../../platform/pushGateway';
import { useSessionStore } from '../../store/session';
import { coalesceTask } from '../../utils/taskQueue';

/**
 * Returns a function that brings the gateway in line with the session: it unregisters after a sign-out,
 * and sends the push token once per session and process. Call it again to retry a failed request.
 */
export function createRegistrationSync(gateway: PushGateway): () => Promise<void> {
  const getSessionToken = (): string | undefined => useSessionStore.getState().session?.token;
  let previousSessionToken = getSessionToken();
  let registeredSessionToken: string | undefined;

  return coalesceTask(async () => {
    const sessionToken = getSessionToken();
    if (sessionToken === undefined || sessionToken !== previousSessionToken) await gateway.unregister();
    previousSessionToken = sessionToken;
    if (sessionToken !== registeredSessionToken) registeredSessionToken = undefined;
    if (sessionToken === registeredSessionToken) return;

    await updateMe({ auth: sessionToken, body: { pushToken: await gateway.register() } });
    registeredSessionToken = sessionToken;
    await gateway.catchUp();
  });
}
