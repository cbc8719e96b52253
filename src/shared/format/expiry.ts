import { i18n } from '../../locales/i18n';
import { getDaysFromToday } from './dates';

/** "expires in 5 days" or "expires today". */
export function formatExpiry(expiresAt: string): string {
  const dayCount = getDaysFromToday(expiresAt);
  return dayCount > 0 ? i18n.t('expiresInDays', { count: dayCount }) : i18n.t('expiresToday');
}
