import { writeFileSync } from 'node:fs';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { problemSchema } from '../src/http/problem.ts';
import type { Route } from '../src/http/route.ts';
import { clientFrameSchema, serverFrameSchema } from '../src/realtime/frames.ts';
import { routes } from '../src/routes.ts';

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

function describeSecurity({ access }: Route): ZodOpenApiOperationObject['security'] {
  if (access === 'anonymous') return [];
  return access === 'public' ? [{}, { session: [] }] : [{ session: [] }];
}

function describeRequestBody({ upload, body }: Route): ZodOpenApiOperationObject['requestBody'] {
  if (upload) return { required: true, content: { [upload.contentType]: { schema: BINARY_SCHEMA } } };
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const content = route.resultContentType
    ? { [route.resultContentType]: { schema: BINARY_SCHEMA } }
    : { 'application/json': { schema: route.result } };
  return {
    operationId: route.operationId,
    summary: route.summary,
    'x-access': route.access,
    security: describeSecurity(route),
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      ...(route.result
        ? { [route.status ?? 200]: { description: 'Success', content } }
        : { 204: { description: 'Success' } }),
      default: { description: 'Error', content: { 'application/problem+json': { schema: problemSchema } } },
    },
  };
}

const paths: ZodOpenApiPathsObject = {};
for (const route of routes) {
  const path = route.path.replace(/:(\w+)/g, '{$1}');
  paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
}

const document = createDocument({
  openapi: '3.1.0',
  info: { title: 'Fuaye API', version: '1.0.0' },
  components: {
    schemas: { ClientFrame: clientFrameSchema, ServerFrame: serverFrameSchema },
    securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
  },
  paths,
});
writeFileSync(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
