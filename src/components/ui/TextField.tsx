import type { LucideIcon } from 'lucide-react-native';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '../../constants/fonts';
import { useTheme } from '../../hooks/useTheme';
import { usePlatform } from '../../platform/PlatformContext';
import { Field, FIELD_BOX_CLASSES, type FieldProps } from './Field';
import { IsInSheetContext } from './Sheet';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** A multiline field starts two lines tall instead of four. */
  isCompact?: boolean;
  /** Marks the box without `error`, for a message that the caller shows. */
  isInvalid?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  style,
  icon: Icon,
  trailing,
  isCompact,
  isInvalid = Boolean(error),
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { tw, colors, mode } = useTheme();
  const { SheetTextInput } = usePlatform();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error} style={style}>
      <View style={tw.style(FIELD_BOX_CLASSES, isFocused && 'border-accent', isInvalid && 'border-danger')}>
        {Icon && <Icon size={18} color={colors.textMuted} />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={mode}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            tw.style(
              'min-w-0 flex-1 px-0 py-3',
              inputProps.multiline && (isCompact ? 'min-h-16' : 'min-h-28'),
            ),
            {
              fontSize: 16,
              fontFamily: FONT_FAMILIES.regular,
              color: colors.text,
              outlineStyle: 'solid',
              outlineWidth: 0,
            },
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}
