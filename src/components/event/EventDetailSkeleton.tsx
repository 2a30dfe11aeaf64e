import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { BackButton } from '../ui/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { GALLERY_HEIGHT } from './EventGallery';

function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement[] {
  const { tw } = useTheme();
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={tw`flex-row items-center gap-3`}>
      <SkeletonBlock classes="h-10 w-10 rounded-chip" />
      <View style={tw`flex-1 gap-2`}>
        <SkeletonBlock classes="h-4 w-3/5" />
        <SkeletonBlock classes="h-3 w-2/5" />
      </View>
    </View>
  ));
}

/** Fills the window, with the back button where EventDetailHeader has it. */
export function EventDetailSkeleton(): ReactElement {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={tw`flex-1 bg-background`}>
      <View style={[tw`absolute left-5 z-10`, { top: top + 8 }]}>
        <BackButton />
      </View>
      <Skeleton>
        <View style={[tw`bg-surface-raised`, { height: GALLERY_HEIGHT + top }]} />
        <View style={tw`-mt-7 gap-3 rounded-t-sheet bg-background p-5`}>
          <SkeletonBlock classes="h-8 w-2/3" />
          <SkeletonRows rowCount={2} />
          <SkeletonBlock classes="mt-4 h-6 w-40" />
          <Card style={tw`gap-7 p-4`}>
            <SkeletonRows rowCount={3} />
          </Card>
        </View>
      </Skeleton>
    </View>
  );
}
