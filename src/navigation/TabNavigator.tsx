import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactElement } from 'react';
import { InboxScreen } from '../features/invoices/screens/InboxScreen';
import { MembersScreen } from '../features/members/screens/MembersScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { WalletScreen } from '../features/wallet/screens/WalletScreen';
import { useActiveCompany } from '../providers/active-company/useActiveCompany';
import type { TabParamList } from '../shared/navigation/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const company = useActiveCompany();
  return (
    // The key gives each company new screens, so no search text or scroll offset carries over.
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Fragment key={company.id}>{children}</Fragment>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Wallet" component={WalletScreen} />
      {company.permissions.canManage && <Tab.Screen name="Members" component={MembersScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
