import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSessionState } from '../providers/session/useSessionState';
import { UserProviders } from '../providers/UserProviders';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactElement {
  const { session } = useSessionState();
  return (
    <View className="flex-1 bg-background">
      {session ? (
        <UserProviders key={session.userId}>
          <SignedInNavigator />
        </UserProviders>
      ) : (
        <SignedOutNavigator />
      )}
    </View>
  );
}
