import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { Banner } from '../ui/Banner';

/** `message` defaults to saying that the area's events did not load. */
export function LoadErrorBanner({
  message,
  onRetry,
}: {
  message?: string;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      message={message ?? t('map.markersFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
      style={tw`mx-5 my-1`}
    />
  );
}
