import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../ui/EmptyState';

/** Compact and wrapped, so that it stays at the top of its list, above the keyboard. */
export function NoMatches({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <EmptyState
        isCompact
        pose="searching"
        title={t('discovery.search.emptyTitle', { query })}
        message={t('discovery.search.emptyMessage')}
        action={{ label: t('discovery.search.startOver'), onPress: onClear }}
      />
    </View>
  );
}
