import { getProblem, isUnreachableError } from '../api/problem';
import { i18n } from './i18n';

/** A translated sentence for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (isUnreachableError(error)) return i18n.t('errors.unreachable');
  const code = getProblem(error)?.code ?? 'internal_error';
  return i18n.t([`errors.${code}`, 'errors.internal_error']);
}
