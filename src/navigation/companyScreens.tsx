import { InvoiceDetailScreen } from '../features/invoices/screens/InvoiceDetailScreen';
import { InvoiceFieldsScreen } from '../features/invoices/screens/InvoiceFieldsScreen';
import { InvoicePdfScreen } from '../features/invoices/screens/InvoicePdfScreen';
import { PaymentClaimScreen } from '../features/wallet/screens/PaymentClaimScreen';
import { TopUpAmountScreen } from '../features/wallet/screens/TopUpAmountScreen';
import { TopUpHistoryScreen } from '../features/wallet/screens/TopUpHistoryScreen';
import { TopUpPaymentScreen } from '../features/wallet/screens/TopUpPaymentScreen';
import { RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';

/** The screens that exist only while a company is active. Tabs must stay first. */
export const companyScreens = (
  <>
    <RootStack.Screen name="Tabs" component={TabNavigator} />
    <RootStack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
    <RootStack.Screen name="InvoicePdf" component={InvoicePdfScreen} />
    <RootStack.Screen name="InvoiceFields" component={InvoiceFieldsScreen} />
    <RootStack.Screen name="TopUpAmount" component={TopUpAmountScreen} />
    <RootStack.Screen name="TopUpHistory" component={TopUpHistoryScreen} />
    <RootStack.Screen name="TopUpPayment" component={TopUpPaymentScreen} />
    <RootStack.Screen name="PaymentClaim" component={PaymentClaimScreen} />
  </>
);
