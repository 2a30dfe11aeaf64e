import { create } from 'zustand';
import type { Category } from '../api/generated';
import type { DateFilter } from '../utils/dateFilter';

/** The feed lists one city by default; the map has no default city, because panning chooses the area. */
export type FilterScope = 'feed' | 'map';

export interface Filters {
  categories: Category[];
  date: DateFilter | null;
  /** A city's `name`, or null for all of Türkiye. Undefined until the user chooses. */
  city: string | null | undefined;
  priceMinKurus: number | null;
  priceMaxKurus: number | null;
}

export const DEFAULT_FILTERS: Filters = {
  categories: [],
  date: null,
  city: undefined,
  priceMinKurus: null,
  priceMaxKurus: null,
};

/** Shared by the Feed and the Map. Not persisted, so every launch starts unfiltered. */
export const useFiltersStore = create<Filters>(() => DEFAULT_FILTERS);

export function updateFilters(changes: Partial<Filters>): void {
  useFiltersStore.setState(changes);
}

export function resetFilters(): void {
  updateFilters(DEFAULT_FILTERS);
}
