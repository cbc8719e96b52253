import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProviderCredential } from '../../services/identityService';
import type { InvoiceFilter } from '../api/schemas';

export type TabParamList = {
  Inbox: { filter?: InvoiceFilter } | undefined;
  Wallet: undefined;
  Members: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string; resendAfterSeconds: number };
  SignInProviderCode: { credential: ProviderCredential };

  CompanyPicker: undefined;
  CompanySetup: { companyId?: string } | undefined;
  CompanyRegistration: { companyId: string };
  CloseCompany: { companyId: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  InvoiceDetail: { invoiceId: string };
  InvoicePdf: { invoiceId: string };
  InvoiceFields: { invoiceId: string };

  TopUpAmount: undefined;
  TopUpPayment: { topUpId: string };
  TopUpHistory: undefined;
  PaymentClaim: { topUpId: string };

  Export: { companyId: string; isEverything?: boolean };

  AccountSettings: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  AddEmail: undefined;
  AddEmailCode: { email: string; resendAfterSeconds: number };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
