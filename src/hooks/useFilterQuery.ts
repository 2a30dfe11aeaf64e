import type { EventFilterQuery } from '../services/events';
import { useFiltersStore, type Filters, type FilterScope } from '../store/filters';
import { usePreferencesStore } from '../store/preferences';
import { resolveDateFilter } from '../utils/dateFilter';

/** The city that `scope` lists when the filter's city is `chosenCity`; null for all of Türkiye. */
export function useFilterCity(scope: FilterScope, chosenCity: Filters['city']): string | null {
  const homeCity = usePreferencesStore((state) => state.homeCity);
  if (chosenCity !== undefined) return chosenCity;
  return scope === 'feed' ? homeCity : null;
}

/** The query parameters for the shared filters, or for `draft` if it is given. */
export function useFilterQuery(scope: FilterScope, draft?: Filters | null): EventFilterQuery {
  const appliedFilters = useFiltersStore();
  const { categories, date, city, priceMinKurus, priceMaxKurus } = draft ?? appliedFilters;
  return {
    category: categories.length > 0 ? [...categories].sort() : undefined,
    city: useFilterCity(scope, city) ?? undefined,
    ...(date && resolveDateFilter(date)),
    priceMinKurus: priceMinKurus ?? undefined,
    priceMaxKurus: priceMaxKurus ?? undefined,
  };
}
