import { useState } from 'react';
import type { MapCamera } from '../utils/geometry';
import { useUserLocation, type UserLocationState } from './useUserLocation';

export interface LocateAction {
  location: UserLocationState;
  isBannerVisible: boolean;
  /** Moves the camera to the user, or shows the banner that says why it cannot. */
  centreOnUser(): void;
  dismissBanner(): void;
}

interface LocateOptions {
  zoom: number;
  moveCamera: (camera: MapCamera) => void;
  isBannerInitiallyVisible: boolean;
}

export function useLocateAction({ zoom, moveCamera, isBannerInitiallyVisible }: LocateOptions): LocateAction {
  const location = useUserLocation();
  const [isBannerVisible, setIsBannerVisible] = useState(isBannerInitiallyVisible);

  function centreOnUser(): void {
    void location.locateUser().then(({ point }) => {
      if (point) moveCamera({ ...point, zoom });
      else setIsBannerVisible(true);
    });
  }

  return { location, isBannerVisible, centreOnUser, dismissBanner: () => setIsBannerVisible(false) };
}
