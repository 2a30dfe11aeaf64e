import type { ReactElement } from 'react';
import { ArtistContent } from '../../components/artists/ArtistContent';
import { EventListSkeleton } from '../../components/event/EventListSkeleton';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigators/types';
import { useArtist } from '../../services/artists';

export function ArtistScreen({ route }: ScreenProps<'Artist'>): ReactElement {
  const { tw } = useTheme();
  const query = useArtist(route.params.artistId);
  const skeleton = (
    <>
      <Skeleton style={tw`shrink-0 items-center gap-3`}>
        <SkeletonBlock classes="h-32 w-32 rounded-full" />
        <SkeletonBlock classes="h-7 w-48" />
        <SkeletonBlock classes="h-4 w-24" />
      </Skeleton>
      <EventListSkeleton cardCount={3} />
    </>
  );
  return (
    <Screen>
      <ScreenHeader title="" />
      <QueryContent query={query} skeleton={skeleton}>
        {(artist) => <ArtistContent artist={artist} />}
      </QueryContent>
    </Screen>
  );
}
