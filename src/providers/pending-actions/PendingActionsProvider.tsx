import { onlineManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { i18n } from '../../locales/i18n';
import { getErrorMessage } from '../../shared/format/errorMessage';
import { getInvoiceName } from '../../shared/format/invoiceName';
import { playHaptic } from '../../shared/ui/haptics';
import { showToast } from '../../shared/ui/toastStore';
import { type Session, useSession } from '../session/useSession';
import { createActionSender } from './createActionSender';
import { PendingActionQueue } from './pendingActionQueue';
import { createPendingActionStore } from './pendingActionStore';
import { PendingActionsContext } from './usePendingActions';

function createQueue({ userId, api }: Session, queryClient: QueryClient): PendingActionQueue {
  const sendAction = createActionSender({
    api,
    queryClient,
    onRejected: ({ invoice }, error) => {
      const values = { name: getInvoiceName(invoice), reason: getErrorMessage(error) };
      playHaptic('error');
      showToast({ message: i18n.t('invoices:paid.rejected', values), tone: 'error' });
    },
    onSuperseded: ({ invoice }) => {
      showToast({ message: i18n.t('invoices:paid.superseded', { name: getInvoiceName(invoice) }), tone: 'info' });
    },
  });
  return new PendingActionQueue(createPendingActionStore(userId), sendAction);
}

/** Renders children once the persisted actions are loaded, so that no row shows its old status at launch. */
export function PendingActionsProvider({ children }: PropsWithChildren): ReactElement | null {
  const session = useSession();
  const queryClient = useQueryClient();
  const [queue] = useState(() => createQueue(session, queryClient));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void queue.start().then(() => setIsLoaded(true));
    const unsubscribeOnline = onlineManager.subscribe((isOnline) => {
      if (isOnline) void queue.sendDueActions();
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      // Timers stop in the background, and the system may terminate the app there.
      if (state === 'background') queue.flush();
      if (state === 'active') void queue.sendDueActions();
    });
    return () => {
      unsubscribeOnline();
      appStateSubscription.remove();
      queue.stop();
    };
  }, [queue]);

  return isLoaded ? <PendingActionsContext value={queue}>{children}</PendingActionsContext> : null;
}
