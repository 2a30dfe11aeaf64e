import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listCities, searchPlaces, type City, type Place } from '../api/generated';
import { DAY_MS } from '../constants/durations';

const CITY_STALE_TIME_MS = DAY_MS;
const SEARCH_CACHE_TIME_MS = 60_000;

const placeKeys = {
  cities: ['places', 'cities'] as const,
  search: (text: string, city?: string) => ['places', 'search', text, city] as const,
};

/** `name` is what filters and the profile store; `label` is in the chosen language. */
export function useCities(): UseQueryResult<City[]> {
  return useQuery({
    queryKey: placeKeys.cities,
    queryFn: async ({ signal }) => (await listCities({ signal })).data.items,
    staleTime: CITY_STALE_TIME_MS,
    meta: { persist: true },
  });
}

export function useCity(name: string | null | undefined): City | undefined {
  return useCities().data?.find((city) => city.name === name);
}

/** Falls back to the Turkish name until the city list has loaded. */
export function useCityLabel(cityName: string | null | undefined): string | null {
  return useCity(cityName)?.label ?? cityName ?? null;
}

/** Places in `city` rank above their namesakes. */
export function usePlaceSearch(text: string, city?: string): UseQueryResult<Place[]> {
  return useQuery({
    queryKey: placeKeys.search(text, city),
    queryFn: async ({ signal }) => (await searchPlaces({ query: { q: text, city }, signal })).data.items,
    enabled: text !== '',
    placeholderData: keepPreviousData,
    gcTime: SEARCH_CACHE_TIME_MS,
  });
}
