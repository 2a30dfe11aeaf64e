import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Category } from '../../api/generated';
import { LISTED_CATEGORIES, MEETUP_CATEGORIES } from '../../constants/categories';
import { includesAllMeetups, useActiveFilters } from '../../hooks/useActiveFilters';
import { updateFilters, useFiltersStore, type FilterScope } from '../../store/filters';
import { DATE_PRESETS } from '../../utils/dateFilter';
import { Chip, ChipRow } from '../ui/Chip';
import { FilterButton } from './FilterButton';

/** The active filters as removable chips, then one-tap filters. The map places its FilterButton elsewhere. */
export function FilterBar({ scope = 'feed' }: { scope?: FilterScope }): ReactElement {
  const { t } = useTranslation();
  const filters = useFiltersStore();
  const activeFilters = useActiveFilters();
  const rowRef = useRef<ScrollView>(null);
  const { categories, date } = filters;

  // A chosen chip moves to the start of the row, so the row follows it.
  useEffect(() => {
    rowRef.current?.scrollTo({ x: 0 });
  }, [filters]);

  function addCategories(added: readonly Category[]): void {
    updateFilters({ categories: [...new Set([...categories, ...added])] });
  }

  return (
    <ChipRow ref={rowRef}>
      {scope === 'feed' && <FilterButton scope={scope} />}
      {activeFilters.map(({ label, removal }) => (
        <Chip
          key={label}
          label={label}
          accessibilityLabel={t('filters.remove', { filter: label })}
          trailingIcon={X}
          isSelected
          onPress={() => updateFilters(removal)}
        />
      ))}
      {DATE_PRESETS.filter((preset) => preset !== date).map((preset) => (
        <Chip
          key={preset}
          label={t(`filters.presets.${preset}`)}
          onPress={() => updateFilters({ date: preset })}
        />
      ))}
      {LISTED_CATEGORIES.filter((category) => !categories.includes(category)).map((category) => (
        <Chip
          key={category}
          label={t(`common.categories.${category}`)}
          onPress={() => addCategories([category])}
        />
      ))}
      {!includesAllMeetups(categories) && (
        <Chip label={t('filters.meetups')} onPress={() => addCategories(MEETUP_CATEGORIES)} />
      )}
    </ChipRow>
  );
}
