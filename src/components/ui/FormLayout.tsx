import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { useIsOffline } from '../../store/connectivity';
import { BottomBar } from './BottomBar';
import { Button, type ButtonProps } from './Button';

/** Room for the bottom bar and a field's error between the focused field and the keyboard. */
const KEYBOARD_CLEARANCE = 130;
const BAR_PADDING = 12;

interface FormLayoutProps {
  /** Disabled while offline. */
  submitButton: ButtonProps;
  /** The reason shown for that; by default it refers to the account. */
  offlineNote?: string;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Scrolling fields above a submit button that stays over the keyboard. */
export function FormLayout({
  submitButton,
  offlineNote,
  scrollRef,
  children,
}: FormLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-5 px-5 pb-6 pt-2`}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: Math.max(bottom - BAR_PADDING, 0) }}>
        <BottomBar note={isOffline ? (offlineNote ?? t('account.offline')) : undefined}>
          <Button {...submitButton} isDisabled={isOffline || submitButton.isDisabled} style={tw`flex-1`} />
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}
