import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnreachableError } from '../../api/problem';
import { getErrorMessage } from '../../i18n/errorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isUnreachable = isUnreachableError(error);
  return (
    <EmptyState
      pose={isUnreachable ? 'sleeping' : 'worried'}
      title={t(isUnreachable ? 'errors.unreachableTitle' : 'errors.loadFailedTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
