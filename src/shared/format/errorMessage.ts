import { i18n } from '../../locales/i18n';
import { ApiError } from '../api/apiError';

/** Returns the text that the user sees for error: the server's message for a refusal, otherwise the app's own. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.unexpected');
  if (error.kind !== 'response') return i18n.t(`errors.${error.kind}`);
  return error.userMessage ?? i18n.t('errors.unexpected');
}
