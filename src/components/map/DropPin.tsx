import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

export const DROP_PIN_HEIGHT = 42;

export type DropPinTone = 'accent' | 'meetup';

/** Its tip is the centre of its bottom edge. */
export function DropPin({ tone }: { tone: DropPinTone }): ReactElement {
  const { colors } = useTheme();
  const [fill, dotFill] =
    tone === 'meetup' ? [colors.meetupFill, colors.onMeetup] : [colors.accentFill, colors.onAccent];
  return (
    <Svg width={34} height={DROP_PIN_HEIGHT} viewBox="0 0 34 42">
      <Path
        d="M17 41C8 31 2 25 2 17a15 15 0 0 1 30 0c0 8-6 14-15 24Z"
        fill={fill}
        stroke={dotFill}
        strokeWidth={1.5}
      />
      <Circle cx={17} cy={17} r={5.5} fill={dotFill} />
    </Svg>
  );
}
