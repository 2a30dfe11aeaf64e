import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockedUser } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import { useUnblockUser } from '../../services/blocks';
import { confirmAction } from '../../store/confirmation';
import { useIsOffline } from '../../store/connectivity';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

export function BlockedUserRow({ user }: { user: BlockedUser }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();
  const isNarrow = useIsNarrowWindow();
  const unblock = useUnblockUser();
  const name = user.displayName;
  const actionLabel = `${t('safety.blocked.unblock')}: ${name}`;
  const isUnblocking = unblock.isPending && unblock.variables.id === user.id;

  async function confirmUnblock(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('safety.blocked.confirmTitle', { name }),
      message: t('safety.blocked.confirmMessage'),
      confirmLabel: t('safety.blocked.unblock'),
    });
    if (isConfirmed) unblock.mutate(user);
  }

  return (
    <ListRow
      title={name}
      subtitle={t('safety.blocked.since', { date: formatDate(user.blockedAt, 'dayMonth') })}
      leading={<Avatar name={name} imageUrl={user.avatarUrl} size={44} />}
      trailing={
        isNarrow ? (
          <IconButton
            icon={LockOpen}
            label={actionLabel}
            isDisabled={isOffline || isUnblocking}
            onPress={() => void confirmUnblock()}
          />
        ) : (
          <Button
            label={t('safety.blocked.unblock')}
            accessibilityLabel={actionLabel}
            variant="outline"
            size="small"
            isDisabled={isOffline}
            isLoading={isUnblocking}
            onPress={() => void confirmUnblock()}
          />
        )
      }
      style={tw`px-5 py-0.5`}
    />
  );
}
