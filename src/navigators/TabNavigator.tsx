import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useOpenMeetupForm } from '../hooks/useOpenMeetupForm';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { useUnreadMessageCount } from '../services/chats';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const unreadMessageCount = useUnreadMessageCount();
  const openMeetupForm = useOpenMeetupForm();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen
        name="Create"
        listeners={{
          tabPress(event) {
            event.preventDefault();
            openMeetupForm();
          },
        }}
      >
        {() => null}
      </Tab.Screen>
      <Tab.Screen name="Chats" component={ChatsScreen} options={{ tabBarBadge: unreadMessageCount }} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
