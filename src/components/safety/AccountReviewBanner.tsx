import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useMember } from '../../store/session';
import { Banner } from '../ui/Banner';

/** Renders nothing unless the member's own account is hidden. Has the page margins by default. */
export function AccountReviewBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  if (!useMember()?.isUnderReview) return null;
  return (
    <Banner
      icon={EyeOff}
      title={t('event.status.hidden')}
      message={t('safety.accountReview')}
      style={[tw`mx-5 my-2`, style]}
    />
  );
}
