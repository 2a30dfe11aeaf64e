import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSourceStatuses } from '../../services/moderation';
import { QueryContent } from '../ui/QueryContent';
import { CardListSkeleton } from './CardListSkeleton';
import { SourceCard } from './SourceCard';

export function SourcesTab(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const query = useSourceStatuses();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
    >
      <QueryContent query={query} skeleton={<CardListSkeleton bodyClasses="h-16" />}>
        {(sources) => sources.map((source) => <SourceCard key={source.siteId} source={source} />)}
      </QueryContent>
    </ScrollView>
  );
}
