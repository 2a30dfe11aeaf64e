import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

export const IsInSheetContext = createContext(false);

const TOP_GAP = 12;

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user swipes the sheet down, taps outside it or presses Android's back button. */
  onClose: () => void;
  title?: string;
  /** Stays below the scrolling content. Requires `isFullHeight`. */
  footer?: ReactNode;
  /** By default the sheet is as tall as its content. */
  isFullHeight?: boolean;
  scrollRef?: Ref<BottomSheetScrollViewMethods>;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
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

/** The content renders in a portal at the app's root, outside the context of the screen that opens it. */
export function Sheet({
  isOpen,
  onClose,
  title,
  footer,
  isFullHeight = false,
  scrollRef,
  children,
}: SheetProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  // dismiss() on a closed sheet makes the next present() do nothing, so the real state is tracked.
  const isPresentedRef = useRef(false);
  const maxHeight = windowHeight - insets.top - TOP_GAP;

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  useBackHandler(isOpen, onClose);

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
      backgroundStyle={tw`rounded-b-none rounded-t-sheet border-t border-border bg-background`}
      handleIndicatorStyle={tw`w-10 bg-text-muted`}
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
