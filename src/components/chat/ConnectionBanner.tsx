import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSocketStatus } from '../../hooks/useSocket';
import { useTheme } from '../../hooks/useTheme';
import { useIsOffline } from '../../store/connectivity';
import { Banner } from '../ui/Banner';
import { OfflineBanner } from '../ui/OfflineBanner';

/** "Offline", "Reconnecting", or nothing while connected. */
export function ConnectionBanner({ savedAt }: { savedAt: number }): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const status = useSocketStatus();
  if (useIsOffline()) return <OfflineBanner savedAt={savedAt} />;
  if (status !== 'reconnecting') return null;
  return (
    <Banner
      icon={RefreshCw}
      title={t('chat.reconnecting.title')}
      message={t('chat.reconnecting.message')}
      style={tw`mx-5 my-2`}
    />
  );
}
