import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './types';

/** The screens that a link may open. The ticket browser is absent so that no link can load a page in it. */
const SCREEN_PATHS: NonNullable<LinkingOptions<RootStackParamList>['config']>['screens'] = {
  Tabs: { screens: { Feed: '', Map: 'map', Chats: 'chats', Profile: 'profile' } },
  EventDetail: 'e/:eventId',
  ChatRoom: 'chats/:eventId',
  Artist: 'artists/:artistId',
  Artists: 'artists',
  Favourites: 'favourites',
  Notifications: 'notifications',
  Search: 'search',
  Settings: 'settings',
};

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['fuaye://'],
  config: { initialRouteName: 'Tabs', screens: SCREEN_PATHS },
};
