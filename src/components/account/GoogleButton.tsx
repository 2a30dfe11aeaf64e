import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { GOOGLE_BUTTON_COLORS } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { GOOGLE_LOGO_DRAWING } from '../artwork/googleLogoDrawing';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface GoogleButtonProps {
  onPress: () => void;
  isLoading: boolean;
  isDisabled: boolean;
}

/** Has the colours and the pill shape of Google's branding guidelines, in both of the app's themes. */
export function GoogleButton({ onPress, isLoading, isDisabled }: GoogleButtonProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { fill, stroke, text } = GOOGLE_BUTTON_COLORS;
  return (
    <Touchable
      label={t('account.signIn.withGoogle')}
      onPress={onPress}
      disabled={isLoading || isDisabled}
      aria-busy={isLoading}
      style={tw.style(
        'min-h-13 flex-row items-center justify-center gap-3 rounded-full border px-5',
        { backgroundColor: fill, borderColor: stroke },
        isDisabled && 'opacity-50',
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={text} />
      ) : (
        <SvgXml xml={GOOGLE_LOGO_DRAWING} width={20} height={20} />
      )}
      <AppText variant="cardTitle" weight="medium" style={[tw`shrink text-center`, { color: text }]}>
        {t('account.signIn.withGoogle')}
      </AppText>
    </Touchable>
  );
}
