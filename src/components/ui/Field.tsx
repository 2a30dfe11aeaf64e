import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  /** The control keeps `label` for screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message }: { message: string }): ReactElement {
  const { tw, colors } = useTheme();
  useAnnouncement(message);
  return (
    <View role="alert" style={tw`flex-row gap-1.5`}>
      <CircleAlert size={15} color={colors.danger} style={tw`mt-0.5`} />
      <AppText variant="caption" color="danger" style={tw`flex-1`}>
        {message}
      </AppText>
    </View>
  );
}

/** A form control with its label above and its error below. */
export function Field({
  label,
  isLabelHidden,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={[tw`gap-2`, style]}>
      {!isLabelHidden && (
        <AppText variant="caption" weight="semibold" color="textMuted">
          {label}
        </AppText>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

export const FIELD_BOX_CLASSES =
  'min-h-12.5 flex-row items-center gap-2.5 rounded-button border border-border bg-surface px-3.5';
