import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

// The library's default parts carry English screen-reader labels, and announce themselves as sliders.

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

export function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={[style, tw`rounded-t-sheet border-t border-border bg-background`, { pointerEvents }]} />
  );
}

export function SheetHandle(props: BottomSheetHandleProps): ReactElement {
  const { tw } = useTheme();
  return (
    <BottomSheetHandle
      {...props}
      indicatorStyle={tw`w-10 bg-text-muted`}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}
