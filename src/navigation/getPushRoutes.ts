import type { NavigationState, PartialState } from '@react-navigation/native';
import type { PushPayload } from '../providers/push/pushPayload';
import type { RootStackParamList, TabParamList } from '../shared/navigation/routes';

type Routes = PartialState<NavigationState<RootStackParamList>>['routes'];

function getTabRoutes(params: NonNullable<RootStackParamList['Tabs']>): Routes {
  return [{ name: 'Tabs', params }];
}

function getInboxRoutes(filter: NonNullable<TabParamList['Inbox']>['filter']): Routes {
  return getTabRoutes({ screen: 'Inbox', params: { filter } });
}

/** Returns the root stack that a tapped push opens, bottom first. */
export function getPushRoutes({ type, invoiceId }: PushPayload): Routes {
  if (type === 'invoice' && invoiceId) {
    return [...getInboxRoutes('all'), { name: 'InvoiceDetail', params: { invoiceId } }];
  }
  if (type === 'top_up_credited' || type === 'low_balance') {
    return getTabRoutes({ screen: 'Wallet' });
  }
  return getInboxRoutes(type === 'reminder' ? 'unpaid' : 'all');
}
