import { focusManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PushPermission } from '../../src/services/pushService';
import { Button } from '../../src/shared/ui/Button';
import { SwitchRow } from '../../src/shared/ui/SwitchRow';
import { useDevSettings } from './devSettings';

function setPushPermission(pushPermission: PushPermission): void {
  useDevSettings.setState({ pushPermission });
  // The app reads the permission when it returns from the system settings.
  focusManager.onFocus();
}

export function DevMenu(): ReactElement {
  const { isOffline, hasBankApp, canExcludeBrowsers, pushPermission } = useDevSettings();
  return (
    <View>
      <SwitchRow
        title="No network"
        value={isOffline}
        onValueChange={(value) => useDevSettings.setState({ isOffline: value })}
      />
      <SwitchRow
        title="Bank app installed"
        value={hasBankApp}
        onValueChange={(value) => useDevSettings.setState({ hasBankApp: value })}
      />
      <SwitchRow
        title="Android 10 or below"
        value={!canExcludeBrowsers}
        onValueChange={(value) => useDevSettings.setState({ canExcludeBrowsers: !value })}
      />
      <SwitchRow
        title="Notifications allowed"
        value={pushPermission === 'granted'}
        onValueChange={(value) => setPushPermission(value ? 'granted' : 'denied')}
      />
      <Button
        variant="link"
        label="Reset the notification permission"
        onPress={() => setPushPermission('undetermined')}
      />
    </View>
  );
}
