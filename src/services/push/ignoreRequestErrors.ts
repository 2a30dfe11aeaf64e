import { isAxiosError } from 'axios';

/** A `catch` handler for background work. A failed request is routine, and the next catch-up repeats it. */
export function ignoreRequestErrors(reportError: (error: Error) => void): (error: Error) => void {
  return (error) => {
    if (!isAxiosError(error)) reportError(error);
  };
}
