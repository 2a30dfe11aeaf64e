import type { Executor } from '../../db/client.ts';
import type { FrameDelivery } from '../../realtime/signals.ts';
import { selectDeliveryRows, type DeliveryRow } from './deliveryRepository.ts';
import { mapMessage, mapRemovedMessage } from './messageRow.ts';

/** A message's frames and their current recipients. */
export async function findMessageDeliveries(executor: Executor, messageId: string): Promise<FrameDelivery[]> {
  return (await selectDeliveryRows(executor, { messageId })).flatMap(createDeliveries);
}

function createDeliveries(row: DeliveryRow): FrameDelivery[] {
  const { eventId, senderId, viewerIds: userIds } = row;
  const message = mapMessage(row);
  const deliveries: FrameDelivery[] = [
    { userIds, frame: { type: 'message', message } },
    { userIds: row.formerViewerIds, frame: { type: 'message_removed', message: mapRemovedMessage(row) } },
  ];
  if (row.isConfirmed && !row.isHidden)
    deliveries.push({ userIds, frame: { type: 'meeting_point', eventId, message } });
  if (row.systemCode === 'joined' && senderId)
    deliveries.push({ userIds, frame: { type: 'join', eventId, userId: senderId } });
  return deliveries;
}
