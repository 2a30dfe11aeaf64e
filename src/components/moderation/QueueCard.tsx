import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OpenReport, QueueItem } from '../../api/generated';
import { REASON_ICONS, TARGET_ICONS } from '../../constants/moderation';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Tag } from '../ui/Tag';
import { CardHeading } from './CardHeading';
import { CaseActions } from './CaseActions';
import { CaseContext } from './CaseContext';

function ReportLine({ report }: { report: OpenReport }): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { formatAge } = useFormatters();
  const Icon = REASON_ICONS[report.reason];
  return (
    <View style={tw`flex-row gap-2.5`}>
      <Icon size={16} color={colors.danger} style={tw`mt-px`} />
      <View style={tw`flex-1`}>
        <View style={tw`flex-row flex-wrap gap-x-2`}>
          <AppText variant="caption" weight="semibold">
            {t(`safety.reasons.${report.reason}`)}
          </AppText>
          <AppText variant="caption" color="textMuted" style={tw`shrink`}>
            {`${report.reporterName ?? t('common.deletedUser')} · ${formatAge(report.createdAt)}`}
          </AppText>
        </View>
        {report.note ? (
          <AppText variant="caption" color="textSecondary">
            {report.note}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

/** One reported target with its context, its open reports and the decisions. */
export function QueueCard({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const authorName = item.author?.displayName ?? t('common.deletedUser');
  const hasAuthorLine = item.targetType !== 'user' && item.event?.source === 'user';
  const subtitle = [t('safety.queue.reportCount', { count: item.reportCount }), hasAuthorLine && authorName];

  return (
    <Card role="article" style={tw`mx-5 mb-3 gap-3 p-3.5`}>
      <CardHeading
        leading={<IconTile icon={TARGET_ICONS[item.targetType]} color="meetup" />}
        title={t(`safety.targets.${item.targetType}`)}
        subtitle={subtitle.filter(Boolean).join(' · ')}
      >
        {item.hiddenBy && (
          <Tag tone="warning" icon={EyeOff} label={t(`safety.queue.hiddenBy.${item.hiddenBy}`)} />
        )}
        {item.author?.isSuspended && <Tag tone="danger" label={t('safety.history.types.suspend')} />}
      </CardHeading>
      <CaseContext item={item} />
      <View style={tw`gap-2 px-0.5`}>
        {item.reports.map((report) => (
          <ReportLine key={report.id} report={report} />
        ))}
      </View>
      {/* The key keeps a recycled list cell from showing another case's draft. */}
      <CaseActions key={item.id} item={item} />
    </Card>
  );
}
