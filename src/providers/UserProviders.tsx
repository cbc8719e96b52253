import type { PropsWithChildren, ReactElement } from 'react';
import { AccountGate } from './active-company/AccountGate';
import { CompanySelectionProvider } from './active-company/CompanySelectionProvider';
import { PendingActionsProvider } from './pending-actions/PendingActionsProvider';
import { PushPermissionProvider } from './push/PushPermissionProvider';
import { UserQueryProvider } from './query/UserQueryProvider';

/** The state of one signed-in user. It is mounted anew for each session. */
export function UserProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <UserQueryProvider>
      <AccountGate>
        {(user, companies) => (
          <CompanySelectionProvider companies={companies} serverCompanyId={user.activeCompanyId}>
            <PushPermissionProvider>
              <PendingActionsProvider>{children}</PendingActionsProvider>
            </PushPermissionProvider>
          </CompanySelectionProvider>
        )}
      </AccountGate>
    </UserQueryProvider>
  );
}
