import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

/** Compact, so that it fits above the keyboard. */
export function NoMatches({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      pose="searching"
      title={t('discovery.search.emptyTitle', { query })}
      message={t('discovery.search.emptyMessage')}
      action={{ label: t('discovery.search.startOver'), onPress: onClear }}
    />
  );
}
