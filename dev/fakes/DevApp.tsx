import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { App } from '../../src/App';
import type { Services } from '../../src/services/services';
import { DevDialogHost, showDevDialog } from './devDialog';
import { DevMenu } from './DevMenu';
import { PushBanner } from './PushBanner';

/** The app, with the views of the fakes above it. The menu's handle fits in the page gutter. */
export function DevApp({ services }: { services: Services }): ReactElement {
  return (
    <View className="flex-1">
      <App services={services} />
      <PushBanner />
      <Pressable
        role="button"
        aria-label="Simulated phone"
        testID="dev-menu-handle"
        className="absolute right-0 top-1/2 h-11 w-3 items-end"
        onPress={() => showDevDialog('Phone settings', () => <DevMenu />)}
      >
        <View className="h-11 w-1 rounded-l-full bg-border-strong" />
      </Pressable>
      <DevDialogHost />
    </View>
  );
}
