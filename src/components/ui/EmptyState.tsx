import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import { Mascot, type MascotPose } from '../artwork/Mascot';
import { AppText } from './AppText';
import { Button } from './Button';

export interface EmptyStateProps {
  title: string;
  message?: string;
  pose?: MascotPose;
  action?: { label: string; onPress: () => void };
  /** A smaller mascot and no scrolling, for a state inside a section or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({ title, message, pose, action, isCompact }: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  const mascotSize = useIsNarrowWindow() ? 136 : 176;
  const content = (
    <View style={tw.style('grow items-center justify-center gap-2 px-8', isCompact ? 'py-6' : 'pb-14 pt-8')}>
      <Mascot pose={pose} size={isCompact ? 112 : mascotSize} />
      <AppText role="heading" variant="section" style={tw`pt-3 text-center`}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" style={tw`text-center`}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={tw`mt-3 min-w-40`} />}
    </View>
  );
  if (isCompact) return content;
  return (
    <ScrollView
      // Content that fits must not capture the drag of an enclosing list's pull to refresh.
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`grow`}
    >
      {content}
    </ScrollView>
  );
}
