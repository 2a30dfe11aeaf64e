import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Field, FIELD_BOX_CLASSES, type FieldProps } from './Field';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string | null;
  placeholder: string;
  onPress: () => void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  value,
  placeholder,
  onPress,
  icon: Icon,
  trailingIcon: TrailingIcon,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${value ?? placeholder}`}
        onPress={onPress}
        style={tw.style(FIELD_BOX_CLASSES, Boolean(fieldProps.error) && 'border-danger')}
      >
        {Icon && <Icon size={18} color={colors.textMuted} />}
        <AppText color={value ? 'text' : 'textMuted'} numberOfLines={2} style={tw`flex-1 py-1`}>
          {value ?? placeholder}
        </AppText>
        {TrailingIcon && <TrailingIcon size={18} color={colors.text} />}
      </Touchable>
    </Field>
  );
}
