import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Field } from './Field';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function CheckboxRow({ label, isChecked, onChange, error }: CheckboxRowProps): ReactElement {
  const { tw, colors } = useTheme();
  const uncheckedClasses = error ? 'border-danger' : 'border-text-muted';
  return (
    <Field label={label} isLabelHidden error={error}>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={tw`min-h-11 flex-row items-center gap-3`}
      >
        <View
          style={tw.style(
            'h-6 w-6 items-center justify-center rounded-lg border-2',
            isChecked ? 'border-accent-fill bg-accent-fill' : uncheckedClasses,
          )}
        >
          {isChecked && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
        </View>
        <AppText style={tw`flex-1`}>{label}</AppText>
      </Touchable>
    </Field>
  );
}
