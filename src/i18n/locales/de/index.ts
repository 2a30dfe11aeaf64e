import account from './account.json';
import chat from './chat.json';
import common from './common.json';
import discovery from './discovery.json';
import errors from './errors.json';
import event from './event.json';
import feed from './feed.json';
import filters from './filters.json';
import map from './map.json';
import meetups from './meetups.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import prices from './prices.json';
import safety from './safety.json';

export const de = {
  account,
  chat,
  common,
  discovery,
  errors,
  event,
  feed,
  filters,
  map,
  meetups,
  notifications,
  onboarding,
  prices,
  safety,
};
