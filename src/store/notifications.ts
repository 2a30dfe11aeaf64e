import { create } from 'zustand';
import type { NotificationTarget, Push } from '../api/generated';

interface NotificationState {
  /** The push in the in-app banner. */
  bannerPush: Push | null;
  /** A tap that waits for the navigator. Its target is null when the event is gone. */
  pendingTap: { target: NotificationTarget | null } | null;
  /** Whether the user has joined or created a meetup since the app started. */
  hasNewAttendance: boolean;
}

export const useNotificationStore = create<NotificationState>(() => ({
  bannerPush: null,
  pendingTap: null,
  hasNewAttendance: false,
}));

export function requestTargetScreen(target: NotificationTarget | null): void {
  useNotificationStore.setState({ pendingTap: { target } });
}

export function dismissBanner(): void {
  useNotificationStore.setState({ bannerPush: null });
}

/** Call after the user joins or creates a meetup, to offer the notification permission. */
export function recordNewAttendance(): void {
  useNotificationStore.setState({ hasNewAttendance: true });
}
