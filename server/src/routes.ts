import type { Route } from './http/route.ts';
import { accountRoutes } from './modules/accounts/routes.ts';
import { artistRoutes } from './modules/artists/routes.ts';
import { blockRoutes } from './modules/blocks/routes.ts';
import { chatRoutes } from './modules/chat/routes.ts';
import { eventRoutes } from './modules/events/routes.ts';
import { favouriteRoutes } from './modules/favourites/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { imageRoutes } from './modules/images/routes.ts';
import { legalRoutes } from './modules/legal/routes.ts';
import { mapRoutes } from './modules/map/routes.ts';
import { meetupRoutes } from './modules/meetups/routes.ts';
import { moderationRoutes } from './modules/moderation/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { placeRoutes } from './modules/places/routes.ts';
import { priceRoutes } from './modules/prices/routes.ts';
import { recommendationRoutes } from './modules/recommendations/routes.ts';
import { searchRoutes } from './modules/search/routes.ts';
import { shareRoutes } from './modules/share/routes.ts';

/** Express matches in this order, so `/events/map` and its siblings precede `/events/:id`. */
export const routes: Route[] = [
  ...mapRoutes,
  ...eventRoutes,
  ...priceRoutes,
  ...recommendationRoutes,
  ...searchRoutes,
  ...placeRoutes,
  ...artistRoutes,
  ...favouriteRoutes,
  ...meetupRoutes,
  ...chatRoutes,
  ...notificationRoutes,
  ...accountRoutes,
  ...imageRoutes,
  ...blockRoutes,
  ...moderationRoutes,
  ...shareRoutes,
  ...legalRoutes,
  ...healthRoutes,
];
