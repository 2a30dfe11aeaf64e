import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { MAX_QUERY_LENGTH } from '../../schemas/textLimits';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is the default placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label={t('discovery.search.clearText')}
            variant="plain"
            onPress={() => props.onChangeText('')}
            style={tw`-mr-3`}
          />
        )
      }
      {...props}
    />
  );
}
