import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBrowseEventsAction } from '../../hooks/useBrowseEventsAction';
import { useTheme } from '../../hooks/useTheme';
import { useMyEvents, type MyEventsRole } from '../../services/myEvents';
import type { Member } from '../../store/session';
import { EventCardSkeleton } from '../event/EventListSkeleton';
import { PagedEventList } from '../event/PagedEventList';
import { HiddenAccountBanner } from '../safety/HiddenAccountBanner';
import { Chip, ChipRow } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { OfflineBanner } from '../ui/OfflineBanner';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { ProfileLinks } from './ProfileLinks';
import { ProfileSummary } from './ProfileSummary';

const ROLES: MyEventsRole[] = ['hosting', 'going', 'past'];
const EMPTY_POSES = { hosting: 'chatting', going: 'searching', past: 'sleeping' } as const;

/** The member's summary above their meetups. */
export function MemberProfile({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const browseAction = useBrowseEventsAction();
  const [selectedRole, setSelectedRole] = useState<MyEventsRole>('hosting');
  const myEvents = useMyEvents(selectedRole);
  const emptyAction =
    selectedRole === 'hosting'
      ? { label: t('account.myEvents.hosting.action'), onPress: () => navigation.navigate('MeetupForm') }
      : browseAction;

  const header = (
    <View style={tw`pb-2`}>
      <HiddenAccountBanner style={tw`mt-1`} />
      <ProfileSummary member={member} />
      <ProfileLinks />
      <SectionHeader title={t('account.myEvents.title')} style={tw`px-5 pb-1.5`} />
      <ChipRow>
        {ROLES.map((role) => (
          <Chip
            key={role}
            label={t(`account.myEvents.${role}.label`)}
            isSelected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <>
      <OfflineBanner savedAt={myEvents.dataUpdatedAt} />
      <PagedEventList
        query={myEvents}
        rows={myEvents.data}
        ListHeaderComponent={header}
        isErrorCompact
        skeleton={
          <Skeleton style={tw`gap-3 px-5`}>
            <EventCardSkeleton />
            <EventCardSkeleton />
          </Skeleton>
        }
        empty={
          <EmptyState
            isCompact
            pose={EMPTY_POSES[selectedRole]}
            title={t(`account.myEvents.${selectedRole}.empty`)}
            action={emptyAction}
          />
        }
      />
    </>
  );
}
