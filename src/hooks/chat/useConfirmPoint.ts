import { randomUUID } from 'expo-crypto';
import { getSendErrorMessage } from '../../i18n/chatText';
import { useRoomRequest } from '../../services/chats';
import { playSuccessHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';

export function useConfirmPoint(
  eventId: string,
  messageId: string,
): { confirmPoint: () => void; isConfirming: boolean } {
  const request = useRoomRequest();
  return {
    isConfirming: request.isPending,
    confirmPoint: () =>
      request.mutate(
        { type: 'confirm_point', eventId, messageId, clientMessageId: randomUUID() },
        { onSuccess: playSuccessHaptic, onError: (error) => showToast('error', getSendErrorMessage(error)) },
      ),
  };
}
