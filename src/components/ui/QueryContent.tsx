import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => Promise<unknown> };
  skeleton: ReactNode;
  /** A smaller error state, for content below a tall header. */
  isErrorCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows the data whenever there is some, so a failed refetch keeps the content on screen. */
export function QueryContent<Data>({
  query,
  skeleton,
  isErrorCompact,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <ErrorState error={query.error} isCompact={isErrorCompact} onRetry={() => void query.refetch()} />
  ) : (
    skeleton
  );
}
