import { SourceBlockedError } from '../../ticketSource.ts';

/** The request was not sent. It blocks the site unless the page is optional. */
export class RobotsDisallowedError extends SourceBlockedError {}

/** One request failed or its response was unusable. The run can continue. */
export class RequestFailedError extends Error {}

/** A timeout, a network error, a 429 or a 5xx: the same request may succeed later. */
export class TransientRequestError extends RequestFailedError {
  readonly retryAfterMs: number;

  constructor(message: string, retryAfterMs = 0) {
    super(message);
    this.retryAfterMs = retryAfterMs;
  }
}
