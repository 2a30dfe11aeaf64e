import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.ts';
import { languageSchema } from '../../http/schemas.ts';
import { LEGAL_DOCUMENT_IDS } from './legalDocument.ts';
import { renderLegalPage } from './renderLegalPage.ts';

export const legalRoutes: Route[] = [
  defineRoute({
    operationId: 'getLegalPage',
    summary: 'The terms, privacy notice or deletion guide: in Turkish for `tr`, otherwise in English',
    method: 'get',
    path: '/legal/:document',
    access: 'anonymous',
    params: z.object({ document: z.enum(LEGAL_DOCUMENT_IDS).meta({ id: 'LegalDocument' }) }),
    // Not strict: app stores and messengers append tracking parameters to links.
    query: z.object({ language: languageSchema.optional() }),
    result: z.string(),
    resultContentType: 'text/html',
    handle({ context, params, query, language, response }) {
      response.set('Vary', 'Accept-Language');
      return renderLegalPage(
        context.config,
        params.document,
        (query.language ?? language) === 'tr' ? 'tr' : 'en',
      );
    },
  }),
];
