import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnectivity } from '../providers/connectivity/useConnectivity';
import { useUnsentActionCount } from '../providers/pending-actions/usePendingActions';
import { useGutter } from '../shared/theme/useGutter';
import { Banner } from '../shared/ui/Banner';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('app');
  const { isOnline } = useConnectivity();
  const count = useUnsentActionCount();
  const { top } = useSafeAreaInsets();
  const gutter = useGutter();

  if (isOnline) return null;
  return (
    <View
      role="alert"
      className="w-full max-w-content self-center pb-1"
      style={{ paddingTop: top + 4, paddingHorizontal: gutter }}
    >
      <Banner
        tone="offline"
        icon="cloud-offline-outline"
        message={count > 0 ? t('offlineWithChanges', { count }) : t('offline')}
      />
    </View>
  );
}
