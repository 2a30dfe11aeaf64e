import { accountKeys } from '../services/account';
import { blockKeys, useBlockRevision } from '../services/blocks';
import { refreshMeetupQueries } from '../services/meetups';
import { queryClient } from '../services/queryClient';
import { useMember } from '../store/session';
import { useServerFrames } from './useSocket';

/** Applies blocks and moderation to the cache: at once when connected, otherwise on reconnection. */
export function useVisibilitySync(): void {
  useBlockRevision(useMember() !== null);

  useServerFrames(({ type }) => {
    if (type === 'ready' || type === 'resync' || type === 'rooms_reset')
      void queryClient.invalidateQueries({ queryKey: blockKeys.revision });
    if (type !== 'rooms_reset') return;
    refreshMeetupQueries();
    void queryClient.invalidateQueries({ queryKey: accountKeys.me });
  });
}
