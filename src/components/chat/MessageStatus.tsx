import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import type { MessageRowData } from './roomRows';

interface MessageStatusProps extends Pick<MessageRowData, 'message' | 'isOwn' | 'isRead'> {
  color: ColorRole;
  style?: StyleProp<ViewStyle>;
}

/** The time, and the sent or read mark of the user's own message. */
export function MessageStatus({ message, isOwn, isRead, color, style }: MessageStatusProps): ReactElement {
  const { tw, colors } = useTheme();
  const { formatDate } = useFormatters();
  const Mark = isRead ? CheckCheck : Check;
  return (
    <View style={[tw`flex-row items-center gap-1`, style]}>
      <AppText variant="tabLabel" weight="regular" color={color} isTabular>
        {formatDate(message.createdAt, 'time')}
      </AppText>
      {isOwn && <Mark size={14} color={colors[color]} />}
    </View>
  );
}
