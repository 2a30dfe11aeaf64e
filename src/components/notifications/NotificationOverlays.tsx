import type { ReactElement } from 'react';
import { InAppBanner } from './InAppBanner';
import { PermissionSheet } from './PermissionSheet';
import { TapRouter } from './TapRouter';

/** The notification UI that can appear over any screen. */
export function NotificationOverlays(): ReactElement {
  return (
    <>
      <InAppBanner />
      <PermissionSheet />
      <TapRouter />
    </>
  );
}
