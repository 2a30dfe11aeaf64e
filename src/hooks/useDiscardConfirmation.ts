import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../store/confirmation';

/** Asks before the back button, the back gesture or any other navigation removes the screen. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmAction({
      title: t('meetups.discard.title'),
      message: t('meetups.discard.message'),
      confirmLabel: t('meetups.discard.confirm'),
      cancelLabel: t('meetups.discard.keep'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
