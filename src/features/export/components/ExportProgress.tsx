import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { useAnnouncement } from '../../../shared/ui/useAnnouncement';

export function ExportProgress({ percent, onCancel }: { percent: number; onCancel: () => void }): ReactElement {
  const { t } = useTranslation(['export', 'common']);
  // The automatic screen lock would suspend the app and end a long download.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(t('progress.title'));

  return (
    <View className="min-h-14 flex-row items-center gap-4">
      <View
        accessible
        role="progressbar"
        aria-label={t('progress.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="flex-1 gap-2"
      >
        <View className="flex-row justify-between gap-2">
          <Text variant="label" className="shrink">
            {t('progress.title')}
          </Text>
          <Text variant="label" color="secondary" isTabular>
            {t('progress.percent', { percent })}
          </Text>
        </View>
        <View className="h-2 overflow-hidden rounded-full bg-skeleton">
          <View className="h-2 min-w-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
        </View>
      </View>
      <Button variant="outline" label={t('common:actions.cancel')} onPress={onCancel} />
    </View>
  );
}
