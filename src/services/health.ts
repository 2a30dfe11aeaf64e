import { getHealth } from '../api/generated';

/** The API client's interceptors record the outcome in the connectivity store. */
export async function probeServer(): Promise<void> {
  await getHealth().catch(() => undefined);
}
