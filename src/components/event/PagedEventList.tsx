import type { ComponentProps, ReactElement } from 'react';
import type { EventCard } from '../../api/generated';
import { useTheme } from '../../hooks/useTheme';
import { PagedList } from '../ui/PagedList';
import { EventListCard } from './EventListCard';
import { EventListSkeleton } from './EventListSkeleton';

type ListProps = ComponentProps<typeof PagedList<EventCard>>;
type PagedEventListProps = Omit<ListProps, 'renderItem' | 'skeleton'> & Partial<Pick<ListProps, 'skeleton'>>;

/** A PagedList of event cards. */
export function PagedEventList(props: PagedEventListProps): ReactElement {
  const { tw } = useTheme();
  return (
    <PagedList
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => <EventListCard event={item} style={tw`mx-5 mb-3`} />}
      skeleton={<EventListSkeleton />}
      {...props}
    />
  );
}
