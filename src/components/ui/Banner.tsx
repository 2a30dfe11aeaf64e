import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, type Tone } from '../../constants/tones';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface BannerProps {
  icon: LucideIcon;
  tone?: Tone;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Adds a close button. */
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon: Icon,
  tone = 'warning',
  title,
  message,
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role="alert"
      style={[
        tw`flex-row items-center gap-2.5 rounded-chip px-3`,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon size={17} color={colors[foreground]} />
      <AppText variant="caption" color={foreground} style={tw`flex-1 py-2.5`}>
        {title ? <AppText variant="caption" weight="bold" color={foreground}>{`${title}  `}</AppText> : null}
        {message}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={tw`min-h-11 max-w-28 justify-center`}>
          <AppText variant="caption" weight="bold" color={foreground} style={tw`text-right underline`}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="plain"
          color={foreground}
          onPress={onDismiss}
          style={tw`-ml-2.5 -mr-3`}
        />
      )}
    </View>
  );
}
