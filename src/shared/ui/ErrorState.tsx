import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  title?: string;
  /** An icon marks an expected condition, such as being offline, which is drawn in the neutral tone. */
  icon?: IconName;
}

export function ErrorState({ message, onRetry, title, icon }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);

  return (
    <EmptyState
      icon={icon ?? 'alert-circle-outline'}
      tone={icon ? 'neutral' : 'danger'}
      title={title ?? t('states.errorTitle')}
      description={message}
    >
      <Button variant="outline" icon="refresh" label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
