import { applyChatFrame } from '../../services/chats';
import { useMember } from '../../store/session';
import { useServerFrames } from '../useSocket';

/** Applies server frames to the cached chats, whichever screen is open. */
export function useChatSync(): void {
  const userId = useMember()?.id;
  useServerFrames((frame) => {
    if (userId) applyChatFrame(frame, userId);
  });
}
