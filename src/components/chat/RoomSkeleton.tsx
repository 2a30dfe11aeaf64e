import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { BottomBar } from '../ui/BottomBar';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const BUBBLES = [
  { size: 'h-16 w-3/5', isOwn: false },
  { size: 'h-11 w-2/5', isOwn: false },
  { size: 'h-16 w-2/3', isOwn: true },
  { size: 'h-20 w-3/4', isOwn: false },
  { size: 'h-11 w-1/2', isOwn: true },
  { size: 'h-14 w-1/2', isOwn: false },
];

export function RoomSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`flex-1 justify-end gap-2.5`}>
      {BUBBLES.map(({ size, isOwn }) => (
        <View key={size} style={tw.style('flex-row items-end gap-2 px-5', isOwn && 'justify-end')}>
          {!isOwn && <SkeletonBlock classes="h-7 w-7 rounded-full" />}
          <SkeletonBlock classes={`${size} rounded-card`} />
        </View>
      ))}
      <BottomBar>
        <SkeletonBlock classes="h-11 w-11 rounded-full" />
        <SkeletonBlock classes="h-11 flex-1 rounded-full" />
        <SkeletonBlock classes="h-11 w-11 rounded-full" />
      </BottomBar>
    </Skeleton>
  );
}
