import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { CountBadge } from '../components/ui/CountBadge';
import { Touchable } from '../components/ui/Touchable';
import { useTheme } from '../hooks/useTheme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Feed: House,
  Map: MapIcon,
  Create: Plus,
  Chats: MessageCircle,
  Profile: User,
};

/** iOS has no trait for `tab`, so VoiceOver would not announce the control as pressable. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
/** The inset of the iOS home indicator has spare room; that of Android's navigation buttons has none. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : 8;

/** Draws the `Create` route as the centre button and a numeric `tabBarBadge` as a count. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[
        tw`flex-row border-t border-border bg-surface px-2 pt-1`,
        { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, 6) },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const Icon = TAB_ICONS[name];
        const label = t(`common.tabs.${name}`);
        const isFocused = state.index === index;
        const color = isFocused ? 'accent' : 'textMuted';
        const unreadCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);

        function selectTab(): void {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(name);
        }

        return (
          <Touchable
            key={route.key}
            role={name === 'Create' ? 'button' : TAB_ROLE}
            aria-selected={isFocused}
            label={unreadCount > 0 ? t('common.labelWithUnread', { label, count: unreadCount }) : label}
            onPress={selectTab}
            style={tw`min-h-13 flex-1 items-center justify-center gap-1`}
          >
            {name === 'Create' ? (
              <View style={tw`h-11 w-13 items-center justify-center rounded-button bg-accent-fill`}>
                <Icon size={24} color={colors.onAccent} />
              </View>
            ) : (
              <>
                <View>
                  <Icon size={23} color={colors[color]} />
                  <CountBadge count={unreadCount} style={tw`absolute -top-1.5 left-3.5`} />
                </View>
                <AppText variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                  {label}
                </AppText>
              </>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
