import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../api/generated';
import { useCancelMeetup } from '../../services/meetups';
import { confirmAction } from '../../store/confirmation';
import { useIsOffline } from '../../store/connectivity';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { Button } from '../ui/Button';

type HostAction = 'edit' | 'attendees' | 'duplicate' | 'cancel';

/** A meetup under review cannot be duplicated, which would publish the same content again. */
const ACTIONS_BY_STATUS: Record<EventDetail['status'], HostAction[]> = {
  scheduled: ['edit', 'attendees', 'duplicate', 'cancel'],
  hidden: ['edit', 'attendees', 'cancel'],
  cancelled: ['attendees', 'duplicate'],
  past: ['attendees', 'duplicate'],
};

/** Opens the host's menu. */
export function ManageButton({ meetup: { id: eventId, status } }: { meetup: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const cancellation = useCancelMeetup();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('meetups.manage.cancelTitle'),
      message: t('meetups.manage.cancelMessage'),
      confirmLabel: t('meetups.manage.cancelConfirm'),
      cancelLabel: t('meetups.manage.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate(eventId);
  }

  const actions: Record<HostAction, SheetAction> = {
    edit: {
      label: t('meetups.form.editTitle'),
      icon: Pencil,
      onPress: () => navigation.navigate('MeetupForm', { editEventId: eventId }),
    },
    attendees: {
      label: t('meetups.attendees.title'),
      icon: Users,
      onPress: () => navigation.navigate('Attendees', { eventId }),
    },
    duplicate: {
      label: t('meetups.manage.duplicate'),
      icon: Copy,
      onPress: () => navigation.navigate('MeetupForm', { duplicateEventId: eventId }),
    },
    cancel: {
      label: t('meetups.manage.cancel'),
      icon: CalendarX,
      isDestructive: true,
      onPress: () => void confirmCancellation(),
    },
  };

  return (
    <>
      <Button
        label={t('meetups.manage.action')}
        variant="secondary"
        isDisabled={isOffline}
        isLoading={cancellation.isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        title={t('meetups.manage.action')}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={ACTIONS_BY_STATUS[status].map((action) => actions[action])}
      />
    </>
  );
}
