import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function EventDetailSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`gap-3 px-5`}>
      <SkeletonBlock classes="h-32 rounded-card" />
      <SkeletonBlock classes="mt-2 h-8 w-2/3" />
      {['schedule', 'venue'].map((row) => (
        <View key={row} style={tw`flex-row items-center gap-3`}>
          <SkeletonBlock classes="h-10 w-10 rounded-chip" />
          <SkeletonBlock classes="h-4 w-1/2" />
        </View>
      ))}
      <SkeletonBlock classes="mt-4 h-6 w-40" />
      <SkeletonBlock classes="h-64 rounded-card" />
    </Skeleton>
  );
}
