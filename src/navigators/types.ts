import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Feed: undefined;
  Map: undefined;
  Create: undefined;
  Chats: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EventDetail: { eventId: string };
  TicketBrowser: { url: string };
  SignIn: undefined;
  EditProfile: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  MeetupForm: { editEventId?: string; duplicateEventId?: string; listedEventId?: string } | undefined;
  Attendees: { eventId: string };
  ChatRoom: { eventId: string };
  Notifications: undefined;
  NotificationSettings: undefined;
  Search: undefined;
  Venue: { venueId: string; name: string; area: string };
  Favourites: undefined;
  Artists: undefined;
  Artist: { artistId: string };
  BlockedUsers: undefined;
  Moderation: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this interface by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
