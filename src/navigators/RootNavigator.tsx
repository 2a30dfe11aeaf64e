import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { ArtistScreen } from '../screens/artists/ArtistScreen';
import { ArtistsScreen } from '../screens/artists/ArtistsScreen';
import { ChatRoomScreen } from '../screens/chat/ChatRoomScreen';
import { EventDetailScreen } from '../screens/event/EventDetailScreen';
import { TicketBrowserScreen } from '../screens/event/TicketBrowserScreen';
import { FavouritesScreen } from '../screens/favourites/FavouritesScreen';
import { AttendeesScreen } from '../screens/meetups/AttendeesScreen';
import { MeetupFormScreen } from '../screens/meetups/MeetupFormScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { VenueScreen } from '../screens/search/VenueScreen';
import { BlockedUsersScreen } from '../screens/safety/BlockedUsersScreen';
import { ModerationScreen } from '../screens/safety/ModerationScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen uses a native modal presentation, which on iOS would cover bottom sheets and toasts. */
export function RootNavigator(): ReactElement {
  // Unlike the system's push transition, this one ignores Reduce Motion on iOS.
  const animation = useReducedMotion() ? 'fade' : 'slide_from_bottom';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen
        name="TicketBrowser"
        component={TicketBrowserScreen}
        options={{ animation, gestureEnabled: false }}
      />
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ animation }} />
      <Stack.Screen name="ChatRoom" component={ChatRoomScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="MeetupForm" component={MeetupFormScreen} />
      <Stack.Screen name="Attendees" component={AttendeesScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Venue" component={VenueScreen} />
      <Stack.Screen name="Favourites" component={FavouritesScreen} />
      <Stack.Screen name="Artists" component={ArtistsScreen} />
      <Stack.Screen name="Artist" component={ArtistScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
    </Stack.Navigator>
  );
}
