import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { getTextLength, MAX_SUSPENSION_REASON_LENGTH } from '../../schemas/textLimits';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface SuspensionSheetProps {
  name: string;
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (reason: string) => void;
}

/** Closes on submit. The reason is kept, so that it is still there after a failed request. */
export function SuspensionSheet({ name, isOpen, onClose, onSubmit }: SuspensionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [reason, setReason] = useState('');
  const [savedReason, setSavedReason] = useState('');
  const [error, setError] = useState<string>();

  function closeSheet(): void {
    setSavedReason(reason);
    onClose();
  }

  function submitReason(): void {
    const length = getTextLength(reason);
    if (length === 0) return setError(t('safety.suspension.reasonMissing'));
    if (length > MAX_SUSPENSION_REASON_LENGTH)
      return setError(t('safety.tooLong', { max: MAX_SUSPENSION_REASON_LENGTH }));
    closeSheet();
    onSubmit(reason);
  }

  return (
    <Sheet
      title={t('safety.suspension.title', { name })}
      isOpen={isOpen}
      onClose={closeSheet}
      hasTrailingInput
    >
      <View style={tw`gap-4`}>
        <AppText color="textSecondary">{t('safety.suspension.message')}</AppText>
        <TextField
          label={t('safety.suspension.reason')}
          placeholder={t('safety.suspension.reasonPlaceholder')}
          multiline
          isCompact
          defaultValue={savedReason}
          onChangeText={(text) => {
            setReason(text);
            setError(undefined);
          }}
          error={error}
        />
        <Button label={t('safety.suspension.confirm')} variant="danger" onPress={submitReason} />
      </View>
    </Sheet>
  );
}
