import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback } from 'react';
import { navigationRef } from '../navigators/navigationRef';
import { setPendingAction } from '../store/pendingAction';
import { useSessionStore } from '../store/session';

/** The returned function runs `action` now for a member, and after sign-in for a visitor. */
export function useRequireMember(): (action: () => void) => void {
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  return useCallback(
    (action) => {
      if (useSessionStore.getState().session) return action();
      // An open sheet would cover the sign-in screen.
      dismissSheets();
      setPendingAction(action);
      navigationRef.navigate('SignIn');
    },
    [dismissSheets],
  );
}
