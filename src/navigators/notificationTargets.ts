import { StackActions } from '@react-navigation/native';
import type { NotificationTarget } from '../api/generated';
import { navigationRef } from './navigationRef';

const ROUTES = {
  room: { name: 'ChatRoom', idParam: 'eventId' },
  event: { name: 'EventDetail', idParam: 'eventId' },
  artist: { name: 'Artist', idParam: 'artistId' },
} as const;

function isTargetOpen({ kind, id }: NotificationTarget): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const { name, idParam } = ROUTES[kind];
  return route?.name === name && (route.params as Record<string, string>)[idParam] === id;
}

export function isRoomOpen(target: NotificationTarget | null): boolean {
  return target !== null && isTargetOpen({ kind: 'room', id: target.id });
}

/** Whether the current screen is the room of `target` or the notification list. */
export function isNotificationRedundant(target: NotificationTarget | null): boolean {
  return (
    isRoomOpen(target) ||
    (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Notifications')
  );
}

export function openTarget(target: NotificationTarget): void {
  const { name, idParam } = ROUTES[target.kind];
  if (!isTargetOpen(target)) navigationRef.dispatch(StackActions.push(name, { [idParam]: target.id }));
}
