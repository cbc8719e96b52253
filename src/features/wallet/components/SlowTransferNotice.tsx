import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/ui/Banner';
import { useAnnouncement } from '../../../shared/ui/useAnnouncement';

const NOTICE_DELAY_MS = 120_000;

/** Appears NOTICE_DELAY_MS after createdAt, so a user who returns later sees it at once. */
export function SlowTransferNotice({ createdAt }: { createdAt: string }): ReactElement | null {
  const { t } = useTranslation('wallet');
  const visibleFromMs = Date.parse(createdAt) + NOTICE_DELAY_MS;
  const [isVisible, setIsVisible] = useState(() => Date.now() >= visibleFromMs);
  useAnnouncement(isVisible ? `${t('payment.slowTitle')} ${t('payment.slowMessage')}` : undefined);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), visibleFromMs - Date.now());
    return () => clearTimeout(timer);
  }, [visibleFromMs]);

  if (!isVisible) return null;
  return (
    <Banner tone="info" icon="information-circle" title={t('payment.slowTitle')} message={t('payment.slowMessage')} />
  );
}
