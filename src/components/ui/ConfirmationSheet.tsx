import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { answerConfirmation, useConfirmationStore } from '../../store/confirmation';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

function cancelConfirmation(): void {
  answerConfirmation(false);
}

/** Shows the request made with `confirmAction`. */
export function ConfirmationSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { request, resolve } = useConfirmationStore();
  if (!request) return null;

  return (
    <Sheet isOpen={resolve !== null} onClose={cancelConfirmation} title={request.title}>
      {request.message ? <AppText color="textSecondary">{request.message}</AppText> : null}
      <View style={tw`gap-2 pt-5`}>
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'primary'}
          onPress={() => answerConfirmation(true)}
        />
        <Button
          label={request.cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={cancelConfirmation}
        />
      </View>
    </Sheet>
  );
}
