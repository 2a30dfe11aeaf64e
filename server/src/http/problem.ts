import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { describeError, isConnectionError } from '../db/errors.ts';
import { PROBLEM_STATUSES, type ProblemCode } from './problemCodes.ts';

const problemCodeSchema = z.enum(Object.keys(PROBLEM_STATUSES) as [ProblemCode]).meta({ id: 'ProblemCode' });

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: problemCodeSchema,
    detail: z.string(),
    requestId: z.string(),
    errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
    reason: z
      .string()
      .optional()
      .meta({ description: 'The suspension reason, with code account_suspended.' }),
    token: z.string().optional().meta({
      description: 'With code account_suspended on sign-in: a session for deleting the account.',
    }),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'Problem' });

type ProblemExtensions = Pick<
  z.infer<typeof problemSchema>,
  'errors' | 'reason' | 'token' | 'retryAfterSeconds'
>;

/** An expected refusal. `message` is sent to the client as `detail`. */
export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    message: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(message);
  }
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const errors = result.error.issues.map((issue) => ({ path: issue.path.join('.'), message: issue.message }));
  const detail = errors.map(({ path, message }) => (path ? `${path}: ${message}` : message)).join('; ');
  throw new ProblemError('invalid_input', detail, { errors });
}

/** Maps any thrown value to a problem whose message is safe to send. */
export function convertToProblem(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;

  // Express and its body parsers set `status` on errors that the request caused.
  const { status, limit } = error as { status?: number; limit?: number };
  if (status === 413) return new ProblemError('payload_too_large', `request body must be <= ${limit} bytes`);
  if (status && status < 500) return new ProblemError('invalid_input', 'request URL or body is malformed');
  if (isConnectionError(error))
    return new ProblemError('service_unavailable', 'database is unavailable', { retryAfterSeconds: 1 });
  return new ProblemError('internal_error', 'unexpected server error');
}

export function createErrorHandler(): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, extensions } = convertToProblem(error);
    const status = PROBLEM_STATUSES[code];
    if (status >= 500) request.log.error({ error: describeError(error) }, 'request failed');
    if (extensions.retryAfterSeconds) response.set('Retry-After', String(extensions.retryAfterSeconds));
    response
      .status(status)
      .type('application/problem+json')
      .json({
        title: STATUS_CODES[status],
        status,
        code,
        detail: message,
        requestId: request.id,
        ...extensions,
      });
  };
}
