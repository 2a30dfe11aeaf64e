import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

/** Cards with a heading row and a body whose height `bodyClasses` gives. */
export function CardListSkeleton({ bodyClasses }: { bodyClasses: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`gap-3 px-5`}>
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} style={tw`gap-3 p-3.5`}>
          <View style={tw`flex-row items-center gap-3`}>
            <SkeletonBlock classes="h-10 w-10 rounded-chip" />
            <SkeletonBlock classes="h-4 w-1/2" />
          </View>
          <SkeletonBlock classes={`rounded-button ${bodyClasses}`} />
        </Card>
      ))}
    </Skeleton>
  );
}
