import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { MAX_IMAGE_BYTES } from './sanitizeImage.ts';
import { getImageData, uploadImage } from './service.ts';

export const imageRoutes: Route[] = [
  defineRoute({
    operationId: 'uploadImage',
    summary: 'Stores a JPEG of at most 1600 px and 1 MB, without its metadata',
    method: 'post',
    path: '/images',
    access: 'member',
    upload: { contentType: 'image/jpeg', maxBytes: MAX_IMAGE_BYTES },
    body: z.instanceof(Buffer, { error: 'body must be an image with Content-Type image/jpeg' }),
    status: 201,
    result: z.object({ id: z.uuid(), url: z.url() }).meta({ id: 'UploadedImage' }),
    handle: ({ context, viewer, body }) => uploadImage(context, viewer.id, body),
  }),
  defineRoute({
    operationId: 'getImage',
    summary: 'An uploaded image',
    method: 'get',
    path: '/images/:id',
    access: 'anonymous',
    params: idParamsSchema,
    result: z.instanceof(Buffer),
    resultContentType: 'image/jpeg',
    async handle({ context, params, response }) {
      const data = await getImageData(context.database, params.id);
      response.set({
        // `private` keeps shared caches from serving an image after its owner's account is deleted.
        'Cache-Control': 'private, max-age=31536000, immutable',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      });
      return data;
    },
  }),
];
