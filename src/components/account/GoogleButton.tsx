import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { GOOGLE_LOGO_DRAWING } from '../artwork/googleLogoDrawing';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface GoogleButtonProps {
  onPress: () => void;
  isLoading: boolean;
  isDisabled: boolean;
}

/** White in both themes, because Google's branding rules put its logo on a neutral ground. */
export function GoogleButton({ onPress, isLoading, isDisabled }: GoogleButtonProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  return (
    <Touchable
      label={t('account.signIn.withGoogle')}
      onPress={onPress}
      disabled={isLoading || isDisabled}
      aria-busy={isLoading}
      style={tw.style(
        'min-h-13 flex-1 flex-row items-center justify-center gap-3 rounded-button border border-text-muted bg-on-image px-5',
        isDisabled && 'opacity-50',
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.onAccent} />
      ) : (
        <SvgXml xml={GOOGLE_LOGO_DRAWING} width={20} height={20} />
      )}
      <AppText variant="cardTitle" color="onAccent" style={tw`shrink text-center`}>
        {t('account.signIn.withGoogle')}
      </AppText>
    </Touchable>
  );
}
