import { DrizzleQueryError } from 'drizzle-orm';

/**
 * Socket and DNS errors, and SQLSTATE class 08 (connection), 57P (shutdown), 53300 (too many connections)
 * and 25P03 (idle transaction timeout).
 */
const CONNECTION_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN|08|57P|53300|25P03)/;
/** pg reports these conditions without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|^Query read timeout|is not queryable$/;

function unwrapQueryError(error: unknown): NodeJS.ErrnoException {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : new Error(String(cause));
}

export function isConnectionError(error: unknown): boolean {
  const { code = '', message } = unwrapQueryError(error);
  return CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message);
}

/** The loggable part of an error. Drizzle's wrapper is dropped because it quotes the query parameters. */
export function describeError(error: unknown): { message: string; code?: string; stack?: string } {
  const { message, code, stack } = unwrapQueryError(error);
  return { message, code, stack };
}
