import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const BUBBLE_CLASSES = [
  'h-16 w-3/5 ml-9',
  'h-11 w-2/5 ml-9',
  'h-16 w-2/3 self-end',
  'h-20 w-3/4 ml-9',
  'h-11 w-1/2 self-end',
  'h-14 w-1/2 ml-9',
];

export function RoomSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`flex-1 justify-end gap-2.5 px-5 pb-24`}>
      {BUBBLE_CLASSES.map((classes) => (
        <SkeletonBlock key={classes} classes={`${classes} rounded-card`} />
      ))}
    </Skeleton>
  );
}
