import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useMember } from '../../store/session';
import { Banner } from '../ui/Banner';

/** Renders nothing unless the member's own account is hidden. Has the page margins by default. */
export function HiddenAccountBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const hiddenBy = useMember()?.hiddenBy;
  if (!hiddenBy) return null;
  return (
    <Banner
      icon={EyeOff}
      tone={hiddenBy === 'moderator' ? 'danger' : 'warning'}
      title={t(`safety.hiddenAccount.${hiddenBy}.title`)}
      message={t(`safety.hiddenAccount.${hiddenBy}.message`)}
      style={[tw`mx-5 my-2`, style]}
    />
  );
}
