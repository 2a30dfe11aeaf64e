import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useChatRoom } from '../../services/chats';
import { MeetingPointCard } from './MeetingPointCard';

/** The pinned card on Event detail. Render it only for an attendee. */
export function EventMeetingPoint({
  eventId,
  style,
}: {
  eventId: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const meetingPoint = useChatRoom(eventId).data?.meetingPoint;
  return meetingPoint ? <MeetingPointCard message={meetingPoint} isInitiallyExpanded style={style} /> : null;
}
