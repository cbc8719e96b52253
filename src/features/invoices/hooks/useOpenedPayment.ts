import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../../providers/session/useSession';
import { queryKeys } from '../../../shared/api/queryKeys';
import { getUserStorageKey } from '../../../shared/storage/userStorage';
import type { Invoice } from '../invoiceTypes';

const QUERY_KEY = queryKeys.getOpenedPaymentKey();

interface OpenedPayment {
  /** The invoice that was opened in a bank app and that the user has not been asked about yet. */
  openedInvoice: Invoice | null;
  /** Calls openLink, which resolves to whether another app took the link, and returns its result. */
  trackOpening: (invoice: Invoice, openLink: () => Promise<boolean>) => Promise<boolean>;
  clearOpenedInvoice: () => Promise<void>;
}

export function useOpenedPayment(): OpenedPayment {
  const queryClient = useQueryClient();
  const storageKey = getUserStorageKey(useSession().userId, 'openedPayment');
  const { data: openedInvoice = null } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => JSON.parse((await AsyncStorage.getItem(storageKey)) ?? 'null') as Invoice | null,
    staleTime: 'static',
    meta: { isPersisted: false },
  });

  async function clearOpenedInvoice(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, null);
    await AsyncStorage.removeItem(storageKey);
  }

  async function trackOpening(invoice: Invoice, openLink: () => Promise<boolean>): Promise<boolean> {
    // Written first, because the system may terminate the app as soon as the bank app is in the foreground.
    await AsyncStorage.setItem(storageKey, JSON.stringify(invoice));
    let wasOpened = false;
    try {
      wasOpened = await openLink();
      return wasOpened;
    } finally {
      if (wasOpened) queryClient.setQueryData(QUERY_KEY, invoice);
      else await clearOpenedInvoice();
    }
  }

  return { openedInvoice, trackOpening, clearOpenedInvoice };
}
