import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { ChatMessage } from '../../api/generated';
import { useTheme } from '../../hooks/useTheme';
import { getMessageText } from '../../i18n/chatText';
import { openDirections } from '../../utils/directions';
import { MapPreview } from '../map/MapPreview';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { getMessagePoint } from './messagePoint';

interface MeetingPointCardProps {
  message: ChatMessage;
  isInitiallyExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The confirmed meeting point. A press shows or hides the map and the whole note. */
export function MeetingPointCard({
  message,
  isInitiallyExpanded = false,
  style,
}: MeetingPointCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const [isOpen, setIsOpen] = useState(isInitiallyExpanded);
  // On a small phone the map and the keyboard together leave no room for the composer.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isExpanded = isOpen && !isKeyboardVisible;
  const point = getMessagePoint(message);
  if (!point) return null;
  const note = getMessageText(message, false, t);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  function toggleMap(): void {
    Keyboard.dismiss();
    setIsOpen(!isExpanded);
  }

  return (
    <Card
      role="region"
      aria-label={t('chat.point.title')}
      style={[tw`gap-2 border-accent bg-accent-soft p-2`, style]}
    >
      <View style={tw`flex-row items-center gap-2`}>
        <Touchable
          label={`${t('chat.point.title')}: ${note}`}
          aria-expanded={isExpanded}
          onPress={toggleMap}
          style={tw`flex-1 flex-row items-center gap-3`}
        >
          <View style={tw`h-12 w-12 items-center justify-center rounded-[14px] bg-accent-fill`}>
            <MapPinCheck size={22} color={colors.onAccent} />
          </View>
          <View style={tw`flex-1`}>
            <View style={tw`flex-row items-center gap-1`}>
              <AppText
                variant="caption"
                weight="semibold"
                color="accent"
                numberOfLines={1}
                style={tw`shrink`}
              >
                {t('chat.point.title')}
              </AppText>
              <Chevron size={14} color={colors.accent} />
            </View>
            <AppText weight="semibold" numberOfLines={isExpanded ? undefined : 1}>
              {note}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={Navigation}
          label={t('chat.point.directions')}
          onPress={() => openDirections(point)}
        />
      </View>
      {isExpanded && <MapPreview point={point} style={tw`rounded-[14px]`} />}
    </Card>
  );
}
