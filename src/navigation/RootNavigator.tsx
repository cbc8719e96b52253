import type { ReactElement } from 'react';
import { useSessionState } from '../providers/session/useSessionState';
import { UserProviders } from '../providers/UserProviders';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactElement {
  const { session } = useSessionState();
  if (!session) return <SignedOutNavigator />;
  return (
    <UserProviders key={session.userId}>
      <SignedInNavigator />
    </UserProviders>
  );
}
