import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useConnectivity } from '../providers/connectivity/useConnectivity';
import { getQueryCacheKey } from '../providers/query/UserQueryProvider';
import { useSessionState } from '../providers/session/useSessionState';
import { Button } from '../shared/ui/Button';
import { EmptyState } from '../shared/ui/EmptyState';
import { Screen } from '../shared/ui/Screen';

/** Shown after a render error. The reset mounts the navigator anew, at its home screen. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('app');
  const { session } = useSessionState();
  const { isOnline } = useConnectivity();

  async function restartNavigator() {
    // Cached data may have caused the error. Offline it is kept, because it cannot be fetched again.
    if (session && isOnline) await AsyncStorage.removeItem(getQueryCacheKey(session.userId));
    resetErrorBoundary();
  }

  return (
    <Screen>
      <EmptyState icon="construct-outline" title={t('crash.title')} description={t('crash.message')}>
        <Button label={t('crash.action')} onPress={restartNavigator} />
      </EmptyState>
    </Screen>
  );
}
