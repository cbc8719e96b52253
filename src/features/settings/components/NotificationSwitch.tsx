import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushPermission } from '../../../providers/push/usePushPermission';
import { useServices } from '../../../providers/services/useServices';
import { IconTile } from '../../../shared/ui/IconTile';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { useSetNotificationSetting, type NotificationSetting } from '../api/settingsMutations';

const TILES = {
  invoiceNotificationsEnabled: { icon: 'notifications-outline', tone: 'info' },
  reminderNotificationsEnabled: { icon: 'alarm-outline', tone: 'warning' },
} as const;

interface NotificationSwitchProps {
  setting: NotificationSetting;
  isEnabled: boolean;
}

/** Shows off while the system permission is missing, whatever the stored setting is. */
export function NotificationSwitch({ setting, isEnabled }: NotificationSwitchProps): ReactElement {
  const { t } = useTranslation('settings');
  const { push } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const update = useSetNotificationSetting(setting);
  const displayedSetting = update.isPending ? update.variables : isEnabled;

  function changeSetting(shouldEnable: boolean): void {
    if (shouldEnable !== displayedSetting) update.mutate(shouldEnable);
    if (!shouldEnable || permission === 'granted') return;
    void (permission === 'denied' ? push.openSystemSettings() : requestPermission());
  }

  return (
    <SwitchRow
      title={t(`notifications.${setting}.title`)}
      description={t(`notifications.${setting}.description`)}
      leading={<IconTile {...TILES[setting]} />}
      value={permission === 'granted' && displayedSetting}
      onValueChange={changeSetting}
    />
  );
}
