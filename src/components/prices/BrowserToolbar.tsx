import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface BrowserToolbarProps {
  url: string;
  progress: number;
  canGoBack: boolean;
  onBack: () => void;
  onClose: () => void;
  onOpenExternally: () => void;
}

export function BrowserToolbar({
  url,
  progress,
  canGoBack,
  onBack,
  onClose,
  onOpenExternally,
}: BrowserToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { hostname, protocol } = new URL(url);
  const percentage = Math.round(progress * 100);

  return (
    <View style={tw`flex-row items-center gap-2 border-b border-border px-5 py-2`}>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      <View style={tw`h-11 flex-1 flex-row items-center rounded-full border border-border bg-surface pr-4`}>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          color="text"
          label={t('prices.browser.previousPage')}
          isDisabled={!canGoBack}
          onPress={onBack}
        />
        <View style={tw`flex-1 flex-row items-center justify-center gap-1.5`}>
          {protocol === 'https:' && <Lock size={13} color={colors.accent} />}
          {/* The end of a host name identifies the site, so a long one is cut at its start. */}
          <AppText variant="label" numberOfLines={1} ellipsizeMode="head" style={tw`shrink`}>
            {hostname.replace(/^www\./, '')}
          </AppText>
        </View>
      </View>
      <IconButton icon={ExternalLink} label={t('prices.browser.openExternally')} onPress={onOpenExternally} />
      {percentage < 100 && (
        <View
          role="progressbar"
          aria-label={t('common.loading')}
          aria-valuenow={percentage}
          style={[tw`absolute -bottom-px left-0 h-0.5 bg-accent`, { width: `${percentage}%` }]}
        />
      )}
    </View>
  );
}
