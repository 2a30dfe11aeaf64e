import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useTheme } from '../../hooks/useTheme';
import type { ToastType } from '../../utils/toast';
import { AppText } from './AppText';

function ToastCard({ type, message }: { type: ToastType; message?: string }): ReactElement | null {
  const { tw, colors } = useTheme();
  const Icon = type === 'error' ? CircleAlert : CircleCheck;
  if (!message) return null;
  return (
    <View
      role="alert"
      style={tw`mx-5 flex-row items-center gap-2.5 self-stretch rounded-button border border-border bg-surface-raised px-4 py-3 shadow-lg`}
    >
      <Icon size={20} color={type === 'error' ? colors.danger : colors.accent} />
      <AppText variant="label" style={tw`shrink`}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard type="success" message={text1} />,
  error: ({ text1 }) => <ToastCard type="error" message={text1} />,
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + 8} />;
}
