import { i18n } from '../../locales/i18n';
import { ApiError } from '../api/apiError';

/** Returns the text that the user sees for error: the server's most specific message, otherwise the app's own. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.unexpected');
  if (error.kind !== 'response') return i18n.t(`errors.${error.kind}`);
  return Object.values(error.fieldErrors)[0] ?? error.userMessage ?? i18n.t('errors.unexpected');
}
