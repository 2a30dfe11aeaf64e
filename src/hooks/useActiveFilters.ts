import { useTranslation } from 'react-i18next';
import type { Category } from '../api/generated';
import { MEETUP_CATEGORIES } from '../constants/categories';
import { useCityLabel } from '../services/places';
import { useFiltersStore, type Filters } from '../store/filters';
import { getIstanbulNoon, type DateFilter } from '../utils/dateFilter';
import { useFormatters } from './useFormatters';

interface ActiveFilter {
  label: string;
  /** The change that removes this filter. */
  removal: Partial<Filters>;
}

export function includesAllMeetups(categories: Category[]): boolean {
  return MEETUP_CATEGORIES.every((category) => categories.includes(category));
}

/** One entry per chip. The five meetup categories together are one filter. */
export function useActiveFilters(): ActiveFilter[] {
  const { t } = useTranslation();
  const { formatDate, formatPrice, formatPriceRange } = useFormatters();
  const { categories, date, city, priceMinKurus, priceMaxKurus } = useFiltersStore();
  const cityLabel = useCityLabel(city);

  function createCategoryFilter(label: string, removed: readonly Category[]): ActiveFilter {
    return { label, removal: { categories: categories.filter((category) => !removed.includes(category)) } };
  }

  function getDateLabel(filter: DateFilter): string {
    if (typeof filter === 'string') return t(`filters.presets.${filter}`);
    const dates = [...new Set([filter.dateFrom, filter.dateTo])];
    return dates.map((day) => formatDate(getIstanbulNoon(day), 'dayMonth')).join(' – ');
  }

  function getPriceLabel(): string | null {
    if (priceMaxKurus === 0) return t('common.free');
    if (priceMaxKurus !== null) return formatPriceRange(priceMinKurus ?? 0, priceMaxKurus);
    return priceMinKurus === null ? null : t('filters.atLeast', { price: formatPrice(priceMinKurus) });
  }

  const groupedCategories: readonly Category[] = includesAllMeetups(categories) ? MEETUP_CATEGORIES : [];
  const priceLabel = getPriceLabel();
  const activeFilters = categories
    .filter((category) => !groupedCategories.includes(category))
    .map((category) => createCategoryFilter(t(`common.categories.${category}`), [category]));
  if (groupedCategories.length > 0)
    activeFilters.push(createCategoryFilter(t('filters.meetups'), groupedCategories));
  if (date) activeFilters.push({ label: getDateLabel(date), removal: { date: null } });
  if (cityLabel) activeFilters.push({ label: cityLabel, removal: { city: undefined } });
  if (priceLabel)
    activeFilters.push({ label: priceLabel, removal: { priceMinKurus: null, priceMaxKurus: null } });
  return activeFilters;
}
