import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { useTheme } from '../../hooks/useTheme';
import { registerOpenSheet } from '../../store/openSheets';
import { AppText } from './AppText';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';

export const IsInSheetContext = createContext(false);

const TOP_GAP = 12;

export interface SheetProps {
  isOpen: boolean;
  /** Called on a swipe down, a tap outside, Android's back button, and when the sheet's screen loses focus. */
  onClose: () => void;
  title?: string;
  /** Stays below the scrolling content. Requires `isFullHeight`. */
  footer?: ReactNode;
  /** By default the sheet is as tall as its content. */
  isFullHeight?: boolean;
  /** Scrolls to the end when the keyboard opens, for content whose text field comes last. */
  hasTrailingInput?: boolean;
  children: ReactNode;
}

/** The content renders in a portal at the app's root, outside the context of the screen that opens it. */
export function Sheet({
  isOpen,
  onClose,
  title,
  footer,
  isFullHeight = false,
  hasTrailingInput = false,
  children,
}: SheetProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  // dismiss() on a closed sheet makes the next present() do nothing, so the real state is tracked.
  const isPresentedRef = useRef(false);
  const maxHeight = windowHeight - insets.top - TOP_GAP;

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) return;
    // A keyboard that the screen opened would cover the sheet.
    Keyboard.dismiss();
    return registerOpenSheet();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || !hasTrailingInput) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, [isOpen, hasTrailingInput]);

  useBackHandler(isOpen, onClose);
  useCloseOnBlur(isOpen, onClose);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? [maxHeight] : undefined}
      maxDynamicContentSize={maxHeight}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <IsInSheetContext value>
        <BottomSheetScrollView
          ref={scrollRef}
          aria-modal={!footer}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw.style('px-5 pt-1', {
            paddingBottom: footer ? 20 : Math.max(insets.bottom, 20),
          })}
        >
          {title ? (
            <AppText role="heading" variant="heading" style={tw`pb-3`}>
              {title}
            </AppText>
          ) : null}
          {children}
        </BottomSheetScrollView>
        {footer}
      </IsInSheetContext>
    </BottomSheetModal>
  );
}
