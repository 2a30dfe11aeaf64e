import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** Closes a sheet or modal when a link or notification opens another screen, which it would otherwise cover. */
export function useCloseOnBlur(isOpen: boolean, onClose: () => void): void {
  const navigation = use(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );
}
