import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

/** Place it inside a Skeleton. */
export function EventCardSkeleton(): ReactElement {
  const { tw } = useTheme();
  const isNarrow = useIsNarrowWindow();
  return (
    <Card style={tw`gap-2.5 p-3`}>
      <View style={tw`flex-row gap-3`}>
        <SkeletonBlock classes={`rounded-button ${isNarrow ? 'h-18 w-18' : 'h-22 w-22'}`} />
        <View style={tw`flex-1 gap-2.5 pt-1`}>
          <SkeletonBlock classes="h-4.5 w-3/4" />
          <SkeletonBlock classes="h-3 w-2/3" />
          <SkeletonBlock classes="h-3 w-1/2" />
        </View>
      </View>
      <SkeletonBlock classes="h-9.5 rounded-chip" />
    </Card>
  );
}

export function EventListSkeleton({ cardCount = 4 }: { cardCount?: number }): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`gap-3 px-5 pt-5`}>
      <SkeletonBlock classes="h-6 w-44" />
      {Array.from({ length: cardCount }, (_, index) => (
        <EventCardSkeleton key={index} />
      ))}
    </Skeleton>
  );
}
