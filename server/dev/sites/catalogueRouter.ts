import { Router } from 'express';
import type { Performance } from '../catalogue/types.ts';
import { findPoster } from '../posters/posters.ts';
import { fakeBiletinial } from './biletinial.ts';
import { fakeBiletix } from './biletix.ts';
import { fakeBubilet } from './bubilet.ts';
import { selectSitePerformances } from './fakeSite.ts';
import { fakeMobilet } from './mobilet.ts';
import { fakePasso } from './passo.ts';
import { TICKET_PAGE_STYLES } from './ticketPage.ts';

const FAKE_SITES = [fakeBiletix, fakeBiletinial, fakePasso, fakeMobilet, fakeBubilet];

export const SITE_HOSTS = FAKE_SITES.flatMap(({ hosts }) => hosts);

/** Serves `https://<host>/<path>` of the five sites at `/<host>/<path>`. */
export function createCatalogueRouter(catalogue: Performance[]): Router {
  const router = Router()
    .get('/:host/robots.txt', (_request, response) => {
      response.type('text').send('User-agent: *\nAllow: /\n');
    })
    .get('/*directory/ticket.css', (_request, response) => {
      response.type('css').send(TICKET_PAGE_STYLES);
    })
    .get('/*directory/:name.jpg', async ({ params }, response) => {
      const poster = await findPoster(`${params.name}.jpg`);
      if (poster) response.type('jpeg').set('Cache-Control', 'max-age=3600').send(poster);
      else response.sendStatus(404);
    });
  for (const site of FAKE_SITES) {
    const paths = site.hosts.map((host) => `/${host}`);
    router.use(paths, site.createRouter(selectSitePerformances(catalogue, site.siteId)));
  }
  return router;
}
