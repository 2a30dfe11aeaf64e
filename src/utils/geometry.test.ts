import { fitCameraToBounds, getDistanceMeters, getViewport, MAX_ZOOM } from './geometry';

const SIZE = { width: 390, height: 760 };

it('fits a camera to the viewport that it shows', () => {
  const camera = fitCameraToBounds(getViewport({ lat: 41.03, lng: 28.98, zoom: 11 }, SIZE), SIZE);
  expect(camera).toEqual({
    lat: expect.closeTo(41.03, 5),
    lng: expect.closeTo(28.98, 5),
    zoom: expect.closeTo(11),
  });
});

it('fits a single point at the closest zoom', () => {
  expect(fitCameraToBounds({ west: 29, east: 29, south: 41, north: 41 }, SIZE).zoom).toBe(MAX_ZOOM);
});

it('ends a viewport at the antimeridian', () => {
  expect(getViewport({ lat: 0, lng: 175, zoom: 3 }, SIZE).east).toBe(180);
});

it('measures a degree of latitude as 111 km', () => {
  expect(getDistanceMeters({ lat: 40, lng: 29 }, { lat: 41, lng: 29 })).toBeCloseTo(111_195, -1);
});
