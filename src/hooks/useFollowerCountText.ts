import { useTranslation } from 'react-i18next';
import type { Artist } from '../api/generated';
import { useFormatters } from './useFormatters';

export function useFollowerCountText({ followerCount: count }: Artist): string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return t('discovery.artists.followerCount', { count, number: formatNumber(count) });
}
