import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventDetail } from '../../api/generated';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTheme } from '../../hooks/useTheme';
import { openReportSheet } from '../../store/reportRequest';
import { useMember } from '../../store/session';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { UserMenu } from './UserMenu';

interface MemberLinkProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function MemberLink({ icon: Icon, label, onPress }: MemberLinkProps): ReactElement {
  const { tw, colors } = useTheme();
  const requireMember = useRequireMember();
  return (
    <Touchable
      label={label}
      onPress={() => requireMember(onPress)}
      style={tw`min-h-11 flex-row items-center gap-2.5`}
    >
      <Icon size={16} color={colors.textMuted} />
      <AppText variant="label" color="textMuted" style={tw`flex-1`}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The last rows of Event detail. A host has none. */
export function EventSafetyRows({ event }: { event: EventDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const member = useMember();
  const [isHostMenuOpen, setIsHostMenuOpen] = useState(false);
  const { host } = event;
  if (host && host.id === member?.id) return null;

  return (
    <View style={tw`mt-5 border-t border-border pt-2`}>
      <MemberLink
        icon={Flag}
        label={t('safety.report.titles.event')}
        onPress={() => openReportSheet({ targetType: 'event', targetId: event.id, excerpt: event.title })}
      />
      {host && (
        <>
          <MemberLink icon={UserX} label={t('safety.hostMenu')} onPress={() => setIsHostMenuOpen(true)} />
          <UserMenu user={host} isHost isOpen={isHostMenuOpen} onClose={() => setIsHostMenuOpen(false)} />
        </>
      )}
    </View>
  );
}
