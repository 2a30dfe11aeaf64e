import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { navigationRef } from '../../navigators/navigationRef';
import { openTarget } from '../../navigators/notificationTargets';
import { useNotificationStore } from '../../store/notifications';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from '../ui/Sheet';

function clearPendingTap(): void {
  useNotificationStore.setState({ pendingTap: null });
}

/** Opens the screen of a tapped notification, or explains that its event is gone. Mount it after the navigator. */
export function TapRouter(): ReactElement {
  const { t } = useTranslation();
  const pendingTap = useNotificationStore((state) => state.pendingTap);
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useEffect(() => {
    if (!pendingTap?.target) return;
    clearPendingTap();
    // Confirmations and reports are mounted at the root, so no screen's blur closes them.
    dismissSheets();
    openTarget(pendingTap.target);
  }, [pendingTap, dismissSheets]);

  function browseEvents(): void {
    clearPendingTap();
    navigationRef.navigate('Tabs', { screen: 'Feed' }, { pop: true });
  }

  return (
    <Sheet isOpen={pendingTap?.target === null} onClose={clearPendingTap}>
      <EmptyState
        isCompact
        pose="searching"
        title={t('notifications.gone.title')}
        message={t('notifications.gone.message')}
      />
      <Button label={t('common.browseEvents')} onPress={browseEvents} />
    </Sheet>
  );
}
