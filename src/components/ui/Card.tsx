import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** The card surface, without padding. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View {...viewProps} style={[tw`overflow-hidden rounded-card border border-border bg-surface`, style]} />
  );
}
