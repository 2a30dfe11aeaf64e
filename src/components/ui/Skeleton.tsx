import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';

/** Pulses its SkeletonBlock children. Reanimated skips the animation under Reduce Motion. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)), [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ overflow: 'hidden', flexShrink: 1 }, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** `classes` gives the size and shape, as in `h-4 w-2/3`. */
export function SkeletonBlock({ classes }: { classes: string }): ReactElement {
  const { tw } = useTheme();
  return <View style={tw.style('rounded-lg bg-surface-raised', classes)} />;
}

const ROW_SHAPES = {
  picture: { list: 'gap-5 pt-4', row: '', picture: 'h-13 w-13 rounded-button' },
  person: { list: 'gap-5 pt-3', row: '', picture: 'h-11 w-11 rounded-full' },
  card: {
    list: 'gap-3 pt-3',
    row: 'rounded-card border border-border bg-surface p-3',
    picture: 'h-15 w-15 rounded-button',
  },
};

/** The skeleton of a list whose rows have a picture and two lines. */
export function RowListSkeleton({
  rowCount = 6,
  shape = 'picture',
}: {
  rowCount?: number;
  shape?: keyof typeof ROW_SHAPES;
}): ReactElement {
  const { tw } = useTheme();
  const classes = ROW_SHAPES[shape];
  return (
    <Skeleton style={tw.style('px-5', classes.list)}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={tw.style('flex-row items-center gap-3', classes.row)}>
          <SkeletonBlock classes={classes.picture} />
          <View style={tw`flex-1 gap-2`}>
            <SkeletonBlock classes="h-4 w-1/2" />
            <SkeletonBlock classes="h-3 w-4/5" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
