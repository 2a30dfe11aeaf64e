import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { TURKIYE_BOUNDS } from '../constants/map';
import type { LocationProvider, UserLocation } from '../platform/location';
import { usePlatform } from '../platform/PlatformContext';
import { getDistanceMeters, isWithinBounds, type Point } from '../utils/geometry';

export type LocationStatus = UserLocation['status'] | 'abroad';

interface LocationResult {
  status: LocationStatus;
  /** Null unless the user is in Türkiye. */
  point: Point | null;
}

export interface UserLocationState extends Pick<LocationResult, 'point'> {
  /** Undefined until the phone first answers. */
  status: LocationStatus | undefined;
  isLocating: boolean;
  /** Asks for permission if needed, then reads the position again. */
  locateUser(): Promise<LocationResult>;
}

const UNAVAILABLE: LocationResult = { status: 'unavailable', point: null };

async function readLocation(provider: LocationProvider): Promise<LocationResult> {
  const location = await provider.getLocation();
  if (location.status !== 'available') return { status: location.status, point: null };
  if (!isWithinBounds(location.point, TURKIYE_BOUNDS)) return { status: 'abroad', point: null };
  // About 10 m: no more precise a position leaves the phone.
  const { lat, lng } = location.point;
  return { status: 'available', point: { lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) } };
}

/** Reading never prompts. The position stays in memory and is read again on return from Settings. */
export function useUserLocation(): UserLocationState {
  const { location: provider } = usePlatform();
  const [isLocating, setIsLocating] = useState(false);
  const { data, refetch } = useQuery({
    queryKey: ['location'],
    queryFn: () => readLocation(provider).catch(() => UNAVAILABLE),
    refetchOnWindowFocus: 'always',
  });

  async function locateUser(): Promise<LocationResult> {
    setIsLocating(true);
    // A failed request leaves the permission as it was, which the read below reports.
    await provider.requestPermission().catch(() => undefined);
    const result = await refetch();
    setIsLocating(false);
    return result.data ?? UNAVAILABLE;
  }

  return { status: data?.status, point: data?.point ?? null, isLocating, locateUser };
}

/** Metres from the user to `destination`; null without permission, outside Türkiye or for a null destination. */
export function useDistanceTo(destination: Point | null | undefined): number | null {
  const { point } = useUserLocation();
  return point && destination ? getDistanceMeters(point, destination) : null;
}
