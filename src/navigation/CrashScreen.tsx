import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/ui/Button';
import { EmptyState } from '../shared/ui/EmptyState';
import { Screen } from '../shared/ui/Screen';

/** Shown after a render error. The reset mounts the navigator anew, at its home screen. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('app');
  return (
    <Screen>
      <EmptyState icon="construct-outline" title={t('crash.title')} description={t('crash.message')}>
        <Button label={t('crash.action')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
