import { describe, expect, it } from 'vitest';
import { CITIES } from '../../src/modules/places/cities.ts';
import { findDistrict, resolveLocation } from '../../src/modules/places/locations.ts';
import { DISTRICTS } from '../../src/modules/places/placeData.ts';

describe('bundled data', () => {
  it('has 81 provinces, each with a Russian name', () => {
    expect(CITIES.filter((city) => /^[А-Яа-яё]+$/.test(city.translations.ru ?? ''))).toHaveLength(81);
  });

  it('has 973 districts, each resolving to its own province', () => {
    expect(DISTRICTS).toHaveLength(973);
    expect(DISTRICTS.filter((district) => resolveLocation(district)?.cityId !== district.cityId)).toEqual([]);
  });
});

describe('resolveLocation', () => {
  it.each([
    [{ lat: 41.0667, lng: 29.0172 }, 34, 'Beşiktaş'],
    [{ lat: 40.9845, lng: 29.0255 }, 34, 'Kadıköy'],
    [{ lat: 39.9109, lng: 32.8028 }, 6, 'Çankaya'],
    [{ lat: 38.4325, lng: 27.1401 }, 35, 'Konak'],
    [{ lat: 37.0344, lng: 27.4305 }, 48, 'Bodrum'],
  ])('resolves %o to city %i and district %s', (point, cityId, district) => {
    expect(resolveLocation(point)).toEqual({ cityId, district });
  });

  it.each([
    ['the origin', { lat: 0, lng: 0 }],
    ['Berlin', { lat: 52.52, lng: 13.4 }],
    ['Kos', { lat: 36.893, lng: 27.288 }],
    ['Batumi', { lat: 41.64, lng: 41.63 }],
    ['swapped coordinates', { lat: 29.01, lng: 41.06 }],
  ])('returns null for %s', (_name, point) => {
    expect(resolveLocation(point)).toBeNull();
  });
});

describe('findDistrict', () => {
  it.each(['Kadıköy', 'KADIKÖY', ' kadikoy ', 'Fatih Sok. No: 3, Kadıköy/İstanbul'])('reads %j', (text) => {
    expect(findDistrict(34, text)).toEqual({ name: 'Kadıköy', lat: 40.99, lng: 29.027 });
  });

  it('ignores a district of another city', () => {
    expect(findDistrict(6, 'Kadıköy')).toBeUndefined();
  });

  it('ignores a district name inside a longer word', () => {
    expect(findDistrict(34, 'Kartaltepe')).toBeUndefined();
  });
});
