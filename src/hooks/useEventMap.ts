import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Marker, Place } from '../api/generated';
import { PLACE_ZOOMS } from '../constants/map';
import type { EventFilterQuery } from '../services/events';
import { useMarkers } from '../services/map';
import { useCity } from '../services/places';
import { updateFilters, useFiltersStore, type Filters } from '../store/filters';
import {
  clampZoom,
  fitCameraToBounds,
  getOffset,
  getPointAtOffset,
  getViewport,
  isWithinBounds,
  type Point,
  type Size,
  type Viewport,
} from '../utils/geometry';
import { playSelectionHaptic } from '../utils/haptics';
import { useDefaultCamera } from './useDefaultCamera';
import { useFilterQuery } from './useFilterQuery';
import { useFollowDefaultCamera } from './useFollowDefaultCamera';
import { useMapCamera, type MapCameraControl } from './useMapCamera';

/** The share of the map's width and height that a cluster's bounds fill; the rest is under controls or pins. */
const CLUSTER_FIT = { width: 0.65, height: 0.5 };
const PIN_CARD_CLEARANCE = 270;

/** A pressed pin, or a searched venue whose pin may still be loading. It ends when `filters` are replaced. */
type Selection = { filters: Filters } & ({ marker: Marker } | { venue: Point });

export interface EventMap {
  camera: MapCameraControl;
  viewport: Viewport;
  filters: EventFilterQuery;
  markerQuery: UseQueryResult<Marker[]>;
  /** The latest markers received. They stay while the next viewport loads, and if it fails. */
  markers: Marker[] | undefined;
  selectedMarker: Marker | null;
  handleMarkerPress(marker: Marker): void;
  clearSelection(): void;
  showPlace(place: Place): void;
}

/** The camera, markers and selection of a map of `size`. */
export function useEventMap(size: Size): EventMap {
  const appliedFilters = useFiltersStore();
  const filters = useFilterQuery('map');
  const filterCity = useCity(appliedFilters.city);
  const { lat: cityLat, lng: cityLng } = filterCity ?? {};
  const cityCamera = useMemo(
    () => (cityLat && cityLng ? { lat: cityLat, lng: cityLng, zoom: PLACE_ZOOMS.city } : null),
    [cityLat, cityLng],
  );
  const defaultCamera = useDefaultCamera();
  const camera = useMapCamera(cityCamera ?? defaultCamera);
  const { getCamera, moveCamera } = camera;
  useFollowDefaultCamera(defaultCamera, camera);
  useEffect(() => {
    if (cityCamera) moveCamera(cityCamera);
  }, [cityCamera, moveCamera]);

  const viewport = getViewport(camera.settledCamera, size);
  const markerQuery = useMarkers(viewport, filters);
  const [markers, setMarkers] = useState(markerQuery.data);
  if (markerQuery.data && markerQuery.data !== markers) setMarkers(markerQuery.data);

  const [selection, setSelection] = useState<Selection | null>(null);
  const clearSelection = useCallback((): void => setSelection(null), []);

  const handleMarkerPress = useCallback(
    (marker: Marker): void => {
      const { zoom } = getCamera();
      playSelectionHaptic();
      setSelection(marker.pin && { marker, filters: useFiltersStore.getState() });
      if (!marker.pin) {
        const area = { width: size.width * CLUSTER_FIT.width, height: size.height * CLUSTER_FIT.height };
        const fitted = fitCameraToBounds(marker.bounds, area);
        moveCamera({ ...fitted, zoom: clampZoom(Math.max(fitted.zoom, zoom + 1)) });
        return;
      }
      const coveredHeight = getOffset(getCamera(), marker).y - (size.height / 2 - PIN_CARD_CLEARANCE);
      if (coveredHeight > 0)
        moveCamera({ ...getPointAtOffset(getCamera(), { x: 0, y: coveredHeight }), zoom });
    },
    [getCamera, moveCamera, size.width, size.height],
  );

  function showPlace({ lat, lng, kind, city }: Place): void {
    if (filterCity && filterCity.label !== city) updateFilters({ city: undefined });
    setSelection(kind === 'venue' ? { venue: { lat, lng }, filters: useFiltersStore.getState() } : null);
    moveCamera({ lat, lng, zoom: PLACE_ZOOMS[kind] });
  }

  function findSelectedMarker(): Marker | null {
    if (selection?.filters !== appliedFilters) return null;
    if ('marker' in selection) return selection.marker;
    return markers?.find(({ pin, bounds }) => pin && isWithinBounds(selection.venue, bounds)) ?? null;
  }

  return {
    camera,
    viewport,
    filters,
    markerQuery,
    markers,
    selectedMarker: findSelectedMarker(),
    handleMarkerPress,
    clearSelection,
    showPlace,
  };
}
