import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockedUser } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { useUnblockUser } from '../../services/blocks';
import { confirmAction } from '../../store/confirmation';
import { useIsOffline } from '../../store/connectivity';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

export function BlockedUserRow({ user }: { user: BlockedUser }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();
  const unblock = useUnblockUser();
  const name = user.displayName;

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
        <Button
          label={t('safety.blocked.unblock')}
          accessibilityLabel={`${t('safety.blocked.unblock')}: ${name}`}
          variant="outline"
          size="small"
          isDisabled={isOffline}
          isLoading={unblock.isPending && unblock.variables.id === user.id}
          onPress={() => void confirmUnblock()}
        />
      }
      style={tw`px-5 py-0.5`}
    />
  );
}
