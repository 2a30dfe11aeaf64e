import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { isPhoneOnIstanbulTime } from '../../utils/istanbulTime';
import { EventListCard } from '../event/EventListCard';
import { SectionHeader } from '../ui/SectionHeader';
import type { FeedRow } from './feedRows';

interface FeedRowViewProps {
  row: FeedRow;
}

/** Rows are rebuilt from each response, and an event that changes its index gets a new object. */
function arePropsEqual(previous: FeedRowViewProps, next: FeedRowViewProps): boolean {
  return replaceEqualDeep(previous.row, next.row) === previous.row;
}

export const FeedRowView = memo(function FeedRowView({ row }: FeedRowViewProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDay } = useFormatters();
  if (row.type === 'event') return <EventListCard event={row.event} style={tw`mx-5 mb-3`} />;
  return (
    <SectionHeader
      title={row.startsAt ? formatDay(row.startsAt, 'longDay') : t('feed.ongoing')}
      note={isPhoneOnIstanbulTime() ? undefined : t('common.istanbulTime')}
      style={tw`px-5 pt-3`}
    />
  );
}, arePropsEqual);
