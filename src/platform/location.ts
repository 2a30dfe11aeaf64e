import type { Point } from '../utils/geometry';

export type UserLocation =
  | { status: 'available'; point: Point }
  /** `unavailable`: permission is granted, but the phone found no position in time. */
  | { status: 'undetermined' | 'denied' | 'servicesOff' | 'unavailable' };

export interface LocationProvider {
  /** Never shows a prompt. */
  getLocation(): Promise<UserLocation>;
  /** Shows the system prompt, unless the user has already decided for good. */
  requestPermission(): Promise<void>;
  /** Opens the settings page on which the user can resolve `status`. */
  openSettings(status: 'denied' | 'servicesOff'): Promise<void>;
}
