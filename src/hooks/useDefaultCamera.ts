import { useMemo } from 'react';
import { DEFAULT_CITY, PLACE_ZOOMS, USER_LOCATION_ZOOM } from '../constants/map';
import { useCity } from '../services/places';
import { usePreferencesStore } from '../store/preferences';
import type { MapCamera } from '../utils/geometry';
import { useUserLocation } from './useUserLocation';

/** On the user if they are in Türkiye and allow it, otherwise on the home city or İstanbul. */
export function useDefaultCamera(): MapCamera {
  const { point } = useUserLocation();
  const homeCity = useCity(usePreferencesStore((state) => state.homeCity));
  const { lat, lng } = point ?? homeCity ?? DEFAULT_CITY;
  const zoom = point ? USER_LOCATION_ZOOM : PLACE_ZOOMS.city;
  return useMemo(() => ({ lat, lng, zoom }), [lat, lng, zoom]);
}
