import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../components/ui/ActionSheet';
import { useBlockUser, type NamedUser } from '../services/blocks';
import { confirmAction } from '../store/confirmation';
import { useIsOffline } from '../store/connectivity';
import { openReportSheet, type ReportTarget } from '../store/reportRequest';
import { showToast } from '../utils/toast';

/** The menu entries Report and Block. `author` is null for a deleted account, which cannot be blocked. */
export function useSafetyActions(
  target: ReportTarget,
  author: NamedUser | null,
  onBlocked?: () => void,
): SheetAction[] {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const block = useBlockUser(onBlocked);

  async function confirmBlock(user: NamedUser): Promise<void> {
    if (isOffline) return showToast('error', t('safety.offline'));
    const isConfirmed = await confirmAction({
      title: t('safety.block.title', { name: user.displayName }),
      message: t('safety.block.message'),
      confirmLabel: t('safety.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) block.mutate(user);
  }

  const reportAction = {
    label: t(`safety.report.titles.${target.targetType}`),
    icon: Flag,
    onPress: () => openReportSheet(target),
  };
  if (!author) return [reportAction];
  return [
    reportAction,
    {
      label: t('safety.block.action', { name: author.displayName }),
      icon: Ban,
      isDestructive: true,
      onPress: () => void confirmBlock(author),
    },
  ];
}
