import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Mascot } from '../artwork/Mascot';
import { EventImage } from '../event/EventImage';

const POSTERS = [
  { category: 'theatre', rotation: -14, offsetX: -0.82, offsetY: 0.1 },
  { category: 'festival', rotation: 14, offsetX: 0.82, offsetY: 0.1 },
  { category: 'concert', rotation: 0, offsetX: 0, offsetY: 0 },
] as const;

/** Three category posters fanned out behind the mascot. */
export function PosterFan(): ReactElement {
  const { tw } = useTheme();
  const { height } = useWindowDimensions();
  const posterWidth = Math.min(height * 0.115, 116);
  return (
    <View aria-hidden style={[tw`items-center justify-end`, { height: posterWidth * 1.8 }]}>
      {POSTERS.map(({ category, rotation, offsetX, offsetY }) => (
        <EventImage
          key={category}
          imageUrl={null}
          category={category}
          style={tw.style('absolute rounded-card border-4 border-background', {
            top: offsetY * posterWidth,
            width: posterWidth,
            height: posterWidth * 1.3,
            transform: [{ translateX: offsetX * posterWidth }, { rotate: `${rotation}deg` }],
          })}
        />
      ))}
      <View style={tw`rounded-full border-4 border-background bg-background`}>
        <Mascot size={posterWidth * 0.9} />
      </View>
    </View>
  );
}
