import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { useIsOffline } from '../../store/connectivity';
import { countDaysFromToday } from '../../utils/istanbulTime';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the query on screen. */
  savedAt?: number;
  /** Replaces the default sentence, to say which action is disabled. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while online. Has the page margins by default. */
export function OfflineBanner({ savedAt, message, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormatters();
  if (!useIsOffline()) return null;

  const defaultMessage = savedAt
    ? t('common.offline.savedAt', {
        time: formatDate(savedAt, countDaysFromToday(savedAt) === 0 ? 'time' : 'dayMonthTime'),
      })
    : t('common.offline.checkConnection');
  return (
    <Banner
      icon={WifiOff}
      title={t('common.offline.title')}
      message={message ?? defaultMessage}
      style={[tw`mx-5 my-2`, style]}
    />
  );
}
