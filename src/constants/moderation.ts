import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import type { ModerationAction, ReportReason, ReportTargetType } from '../api/generated';

export const REPORT_REASONS: ReportReason[] = ['spam', 'abuse', 'inappropriate', 'other'];

export const REASON_ICONS: Record<ReportReason, LucideIcon> = {
  spam: Megaphone,
  abuse: ShieldAlert,
  inappropriate: TriangleAlert,
  other: Ellipsis,
};

export const TARGET_ICONS: Record<ReportTargetType, LucideIcon> = {
  user: User,
  event: Calendar,
  message: MessageCircle,
};

export const ACTION_ICONS: Record<ModerationAction['type'], LucideIcon> = {
  hide: EyeOff,
  suspend: UserX,
  dismiss: Check,
};
