import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { DatePickerProps } from '../../platform/datePicker';
import { isPhoneOnIstanbulTime } from '../../utils/istanbulTime';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface DatePickerSheetProps extends DatePickerProps {
  children: (draft: Date, setDraft: (draft: Date) => void) => ReactNode;
}

/** Hosts an inline date control and reports its value only when the user confirms. */
export function DatePickerSheet(props: DatePickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <DraftEditor {...props} />
    </Sheet>
  );
}

/** Mounted each time the sheet opens, which resets the draft to `value`. */
function DraftEditor({
  mode,
  value,
  onConfirm,
  clearAction,
  onClose,
  children,
}: DatePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [draft, setDraft] = useState(value);

  function runAndClose(runAction: () => void): void {
    runAction();
    onClose();
  }

  return (
    <View style={tw`gap-3`}>
      {children(draft, setDraft)}
      {mode === 'datetime' && !isPhoneOnIstanbulTime() && (
        <AppText variant="caption" color="textMuted" style={tw`text-center`}>
          {t('common.istanbulTime')}
        </AppText>
      )}
      <View style={tw`flex-row gap-3`}>
        {clearAction && (
          <Button
            label={clearAction.label}
            variant="secondary"
            onPress={() => runAndClose(clearAction.onPress)}
            style={tw`flex-1`}
          />
        )}
        <Button
          label={t('common.done')}
          onPress={() => runAndClose(() => onConfirm(draft))}
          style={tw`flex-1`}
        />
      </View>
    </View>
  );
}
