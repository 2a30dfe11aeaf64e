import type { Response } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context.ts';
import type { Viewer } from '../modules/accounts/sessions.ts';
import type { Language } from '../vocabulary.ts';

/**
 * Who may call a route, from least to most restrictive:
 * - `anonymous`: anyone; the Authorization header is ignored.
 * - `public`: anyone; a token, if sent, must belong to an active account.
 * - `session`: any valid session, including a suspended account's.
 * - `account`: an active account, whose first sign-in may be incomplete.
 * - `member`: an active account with a display name and accepted terms.
 * - `moderator`: a member with the moderator flag.
 */
export type Access = 'anonymous' | 'public' | 'session' | 'account' | 'member' | 'moderator';

export interface RouteInput<RouteAccess extends Access, Params, Query, Body> {
  context: AppContext;
  viewer: RouteAccess extends 'anonymous' | 'public' ? Viewer | null : Viewer;
  language: Language;
  params: Params;
  query: Query;
  body: Body;
  /** For headers only; the handler's return value is the response body. */
  response: Pick<Response, 'set'>;
}

interface RouteDefinition<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
> {
  /** The function name in the app's generated client. */
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Receives the request body as a Buffer instead of JSON. */
  upload?: { contentType: string; maxBytes: number };
  /** Omitted for a 204 response. */
  result?: Result;
  /** Defaults to application/json; for any other type the handler returns a string or a Buffer. */
  resultContentType?: string;
  status?: 201;
  handle(
    input: RouteInput<RouteAccess, z.output<Params>, z.output<Query>, z.output<Body>>,
  ): Promise<z.input<Result>> | z.input<Result>;
}

export type Route = RouteDefinition<Access, z.ZodObject, z.ZodObject, z.ZodType, z.ZodType>;

/** Infers the handler's types from the schemas that also drive validation and openapi.json. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType = z.ZodVoid,
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>): Route {
  return definition;
}
