import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveFilters } from '../../hooks/useActiveFilters';
import { useTheme } from '../../hooks/useTheme';
import type { FilterScope } from '../../store/filters';
import { Chip } from '../ui/Chip';
import { CountBadge } from '../ui/CountBadge';
import { IconButton } from '../ui/IconButton';
import { FilterSheet } from './FilterSheet';

/** Opens the filter sheet: a chip on the feed, a round button on the map. */
export function FilterButton({ scope }: { scope: FilterScope }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const count = useActiveFilters().length;
  const label = count > 0 ? t('filters.titleWithCount', { count }) : t('filters.title');
  const buttonProps = { icon: SlidersHorizontal, onPress: () => setIsOpen(true) };

  return (
    <View>
      {scope === 'feed' ? (
        <Chip
          {...buttonProps}
          label={count > 0 ? String(count) : label}
          accessibilityLabel={label}
          isSelected={count > 0}
        />
      ) : (
        <>
          <IconButton {...buttonProps} label={label} />
          <CountBadge count={count} style={[tw`absolute -right-1 -top-1`, { pointerEvents: 'none' }]} />
        </>
      )}
      <FilterSheet scope={scope} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}
