import Ban from 'lucide-react-native/icons/ban';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SourceRun, SourceStatus } from '../../api/generated';
import { TONES } from '../../constants/tones';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { SiteMonogram } from '../prices/SiteMonogram';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';
import { CardHeading } from './CardHeading';

const STATE_TAGS = {
  succeeded: { tone: 'accent', icon: CircleCheck },
  running: { tone: 'meetup', icon: RefreshCw },
  failed: { tone: 'danger', icon: CircleX },
  blocked: { tone: 'danger', icon: Ban },
  stale: { tone: 'warning', icon: TriangleAlert },
  pending: { tone: 'neutral', icon: Hourglass },
  disabled: { tone: 'neutral', icon: CirclePause },
} as const;

const SHOWN_ERROR_COUNT = 3;

function RunLine({ run }: { run: SourceRun }): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const { tone, icon: Icon } = STATE_TAGS[run.state];
  const problemCount = run.malformedItemCount + run.failedRequestCount;
  const heading = [
    formatDate(run.startedAt, 'dayMonthTime'),
    run.state !== 'succeeded' && t(`safety.sources.states.${run.state}`),
    run.durationMs !== null && t('safety.sources.seconds', { value: formatNumber(run.durationMs / 1000) }),
  ];
  const counts = [
    t('safety.sources.listings', { value: formatNumber(run.listingCount) }),
    t('safety.sources.newListings', { value: formatNumber(run.newListingCount) }),
    problemCount > 0 && t('safety.sources.problems', { value: formatNumber(problemCount) }),
  ];
  return (
    <View style={tw`flex-row gap-2.5 rounded-button bg-background px-3 py-2.5`}>
      <Icon size={16} color={colors[TONES[tone].foreground]} style={tw`mt-px`} />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="caption" weight="semibold" isTabular>
          {heading.filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="caption" color="textMuted" isTabular>
          {counts.filter(Boolean).join(' · ')}
        </AppText>
        {run.errors.length > 0 && (
          <AppText variant="caption" color="danger" selectable>
            {run.errors.slice(0, SHOWN_ERROR_COUNT).join('\n')}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function SourceCard({ source }: { source: SourceStatus }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card role="article" style={tw`mx-5 mb-3 gap-2 p-3.5`}>
      <CardHeading leading={<SiteMonogram siteId={source.siteId} />} title={source.siteName}>
        <Tag {...STATE_TAGS[source.state]} label={t(`safety.sources.states.${source.state}`)} />
      </CardHeading>
      {source.runs.slice(0, isExpanded ? undefined : 1).map((run) => (
        <RunLine key={run.id} run={run} />
      ))}
      {source.runs.length > 1 && (
        <Button
          label={t(isExpanded ? 'safety.sources.hideRuns' : 'safety.sources.showRuns')}
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
          style={tw`-mb-3 -mt-1.5`}
        />
      )}
    </Card>
  );
}
