import { StackActions, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useTheme } from '../../hooks/useTheme';
import type { NamedUser } from '../../services/blocks';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

interface UserMenuProps {
  user: NamedUser;
  /** Blocking the host removes the meetup, so its screens close. */
  isHost: boolean;
  /** Listed before Report and Block. */
  extraActions?: SheetAction[];
  isOpen: boolean;
  onClose: () => void;
}

export function UserMenu({ user, isHost, extraActions = [], isOpen, onClose }: UserMenuProps): ReactElement {
  const navigation = useNavigation();
  const actions = useSafetyActions(
    { targetType: 'user', targetId: user.id, excerpt: user.displayName },
    user,
    isHost ? () => navigation.dispatch(StackActions.popToTop()) : undefined,
  );
  return (
    <ActionSheet
      title={user.displayName}
      actions={[...extraActions, ...actions]}
      isOpen={isOpen}
      onClose={onClose}
    />
  );
}

export function UserMenuButton(props: Pick<UserMenuProps, 'user' | 'isHost' | 'extraActions'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={t('safety.userMenu', { name: props.user.displayName })}
        onPress={() => setIsOpen(true)}
        style={tw`-ml-2 -mr-2.5`}
      />
      <UserMenu {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
