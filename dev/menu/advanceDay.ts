import { queryClient } from '../../src/services/queryClient';
import { showToast } from '../../src/utils/toast';
import { getDevApiUrl } from '../apiUrl';

/** Advances the fake ticket sites by a day, waits for their ingestion and reloads what is on screen. */
export async function advanceDay(): Promise<void> {
  showToast('success', 'Ingesting the next day…');
  try {
    const response = await fetch(`${getDevApiUrl()}/dev/advance-day`, { method: 'POST' });
    if (!response.ok) throw new Error(`status ${response.status}`);
    const { newEvents, priceDrops } = (await response.json()) as Record<
      'newEvents' | 'priceDrops',
      unknown[]
    >;
    showToast('success', `New dates: ${newEvents.length}. Price drops: ${priceDrops.length}.`);
    await queryClient.invalidateQueries();
  } catch (error) {
    showToast('error', `POST /dev/advance-day failed: ${(error as Error).message}`);
  }
}
