import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveFilters } from '../../hooks/useActiveFilters';
import { useFilterCity } from '../../hooks/useFilterQuery';
import { useCityLabel } from '../../services/places';
import { resetFilters, updateFilters, useFiltersStore, type FilterScope } from '../../store/filters';
import { EmptyState } from '../ui/EmptyState';

/** Names the filter that emptied a list. `children` shows when no filter is the cause. */
export function FilteredEmptyState({
  scope,
  children,
}: {
  scope: FilterScope;
  children: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const hasActiveFilters = useActiveFilters().length > 0;
  const city = useCityLabel(
    useFilterCity(
      scope,
      useFiltersStore((filters) => filters.city),
    ),
  );

  if (hasActiveFilters) {
    return (
      <EmptyState
        title={t('filters.empty.title')}
        message={t('filters.empty.message')}
        action={{ label: t('filters.reset'), onPress: resetFilters }}
      />
    );
  }
  if (!city) return children;
  return (
    <EmptyState
      pose="sleeping"
      title={t('filters.emptyCity.title', { city })}
      action={{ label: t('filters.emptyCity.action'), onPress: () => updateFilters({ city: null }) }}
    />
  );
}
