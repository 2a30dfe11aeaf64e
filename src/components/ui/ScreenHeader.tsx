import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton, type IconButtonVariant } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's header has a large title and no back button. */
  isTab?: boolean;
  /** Replaces going back in the navigator. */
  onBack?: () => void;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function BackButton({
  variant,
  onPress,
}: {
  variant?: IconButtonVariant;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ArrowLeft}
      label={t('common.back')}
      variant={variant}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

export function ScreenHeader({ title, subtitle, isTab, onBack, children }: ScreenHeaderProps): ReactElement {
  const { tw } = useTheme();
  const stackVariant = subtitle ? 'cardTitle' : 'section';
  return (
    <View style={tw`min-h-15 flex-row items-center gap-2 px-5 py-2`}>
      {!isTab && <BackButton onPress={onBack} />}
      <View style={tw.style('flex-1', !isTab && 'pl-1')}>
        <AppText
          role="heading"
          variant={isTab ? 'screenTitle' : stackVariant}
          numberOfLines={subtitle ? 1 : 2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
