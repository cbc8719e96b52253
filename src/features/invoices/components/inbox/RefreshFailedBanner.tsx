import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnectivity } from '../../../../providers/connectivity/useConnectivity';
import { useGutter } from '../../../../shared/theme/useGutter';
import { Banner } from '../../../../shared/ui/Banner';

/** Says that the rows are from the cache. Offline, the Offline banner already does. */
export function RefreshFailedBanner({ onRetry }: { onRetry: () => void }): ReactElement | null {
  const { t } = useTranslation(['invoices', 'common']);
  const gutter = useGutter();
  const { isOnline } = useConnectivity();
  if (!isOnline) return null;

  return (
    <View className="pb-2" style={{ paddingHorizontal: gutter }}>
      <Banner
        tone="danger"
        icon="alert-circle"
        message={t('inbox.refreshFailed')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
    </View>
  );
}
