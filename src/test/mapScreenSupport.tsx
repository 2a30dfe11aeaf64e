import { act, fireEvent, screen } from '@testing-library/react-native';
import type { City, Marker } from '../api/generated';
import type { AppPlatform } from '../platform/AppPlatform';
import { MapScreen } from '../screens/map/MapScreen';
import type { MapCamera } from '../utils/geometry';
import { apiMock } from './apiMock';
import { renderWithProviders } from './renderWithProviders';

export const MARKERS_URL = /\/events\/map/;
export const NEARBY_URL = /\/events\/nearby/;
export const ANKARA: City = { name: 'Ankara', label: 'Ankara', lat: 39.92, lng: 32.85 };

export function mockCities(): void {
  const items = [{ name: 'İstanbul', label: 'İstanbul', lat: 41.03, lng: 28.985 }, ANKARA];
  apiMock.onGet(/\/cities/).reply(200, { items, nextCursor: null });
}

export function createMarker(values: Partial<Marker> = {}): Marker {
  const { lat = 41.0667, lng = 29.0172 } = values;
  const bounds = { west: lng, south: lat, east: lng, north: lat };
  return { lat, lng, bounds, eventCount: 1, pin: { category: 'concert', minPriceKurus: 40_000 }, ...values };
}

export async function renderMapScreen(platform: Partial<AppPlatform> = {}): Promise<void> {
  mockCities();
  await renderWithProviders(<MapScreen />, platform);
  await fireEvent(screen.getByTestId('map-screen'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
}

export function getMapTarget(): MapCamera {
  return screen.getByTestId('map', { includeHiddenElements: true }).props.target;
}

export async function emitCameraChange(camera: MapCamera, { isGesture = true } = {}): Promise<void> {
  await fireEvent(screen.getByTestId('map'), 'cameraChange', camera, isGesture);
}

/** Requires fake timers. */
export async function advanceTime(durationMs = 1000): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
