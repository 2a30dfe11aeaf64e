import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'style'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch's target. */
export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  const { tw } = useTheme();
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }] }),
    [isOn],
  );
  const track = (
    <View
      style={tw.style(
        'h-7 w-12 rounded-full p-[3px]',
        isOn ? 'bg-accent-fill' : 'bg-border',
        isDisabled && 'opacity-50',
      )}
    >
      <Animated.View
        style={[
          tw.style('h-[22px] w-[22px] rounded-full', isOn ? 'bg-on-accent' : 'bg-text-muted'),
          thumbStyle,
        ]}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}
