import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HistoryTab } from '../../components/moderation/HistoryTab';
import { QueueTab } from '../../components/moderation/QueueTab';
import { SourcesTab } from '../../components/moderation/SourcesTab';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useTheme } from '../../hooks/useTheme';
import { useMember } from '../../store/session';

const TABS = [
  { name: 'queue', Content: QueueTab },
  { name: 'history', Content: HistoryTab },
  { name: 'sources', Content: SourcesTab },
] as const;

function ModerationTabs(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>(TABS[0]);
  return (
    <>
      <View style={tw`pb-2`}>
        <ChipRow>
          {TABS.map((tab) => (
            <Chip
              key={tab.name}
              label={t(`safety.moderation.tabs.${tab.name}`)}
              isSelected={tab === selectedTab}
              onPress={() => setSelectedTab(tab)}
            />
          ))}
        </ChipRow>
      </View>
      <OfflineBanner message={t('safety.offline')} style={tw`mt-0`} />
      <selectedTab.Content />
    </>
  );
}

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const isModerator = useMember()?.isModerator;
  return (
    <Screen>
      <ScreenHeader title={t('safety.moderation.title')} />
      {isModerator ? <ModerationTabs /> : <EmptyState pose="worried" title={t('errors.forbidden')} />}
    </Screen>
  );
}
