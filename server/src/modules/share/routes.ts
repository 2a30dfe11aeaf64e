import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { createReader } from '../events/eventCard.ts';
import { getEventDetail } from '../events/service.ts';
import { renderSharePage } from './sharePage.ts';

/** No scripts. Posters come from the ticket sites' hosts. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src *; style-src 'unsafe-inline'";

export const shareRoutes: Route[] = [
  defineRoute({
    operationId: 'getSharePage',
    summary: 'The page behind a shared link, with Open Graph tags',
    method: 'get',
    path: '/e/:id',
    access: 'anonymous',
    params: idParamsSchema,
    // Messengers append tracking parameters such as fbclid.
    query: z.object({}),
    result: z.string(),
    resultContentType: 'text/html',
    async handle(input) {
      const event = await getEventDetail(input.context, input.params.id, createReader(input));
      input.response.set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, Vary: 'Accept-Language' });
      return renderSharePage(event, input.language);
    },
  }),
];
