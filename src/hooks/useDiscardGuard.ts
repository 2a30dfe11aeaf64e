import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../store/confirmation';

/** While `hasUnsavedChanges`, leaving the screen by any route asks first. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldDiscard = await confirmAction({
      title: t('account.discard.title'),
      confirmLabel: t('account.discard.confirm'),
      cancelLabel: t('account.discard.cancel'),
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}
