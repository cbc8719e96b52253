import { AddEmailCodeScreen } from '../features/auth/screens/AddEmailCodeScreen';
import { AddEmailScreen } from '../features/auth/screens/AddEmailScreen';
import { CloseCompanyScreen } from '../features/companies/screens/CloseCompanyScreen';
import { CompanyPickerScreen } from '../features/companies/screens/CompanyPickerScreen';
import { CompanyRegistrationScreen } from '../features/companies/screens/CompanyRegistrationScreen';
import { CompanySetupScreen } from '../features/companies/screens/CompanySetupScreen';
import { ExportScreen } from '../features/export/screens/ExportScreen';
import { AccountSettingsScreen } from '../features/settings/screens/AccountSettingsScreen';
import { DeleteAccountScreen } from '../features/settings/screens/DeleteAccountScreen';
import { PrivacyScreen } from '../features/settings/screens/PrivacyScreen';
import { RootStack } from './RootStack';

/** The screens that work without an active company. CompanyPicker must stay first. */
export const accountScreens = (
  <>
    <RootStack.Screen name="CompanyPicker" component={CompanyPickerScreen} />
    <RootStack.Screen name="CompanySetup" component={CompanySetupScreen} />
    <RootStack.Screen name="CompanyRegistration" component={CompanyRegistrationScreen} />
    <RootStack.Screen name="CloseCompany" component={CloseCompanyScreen} />
    <RootStack.Screen name="Export" component={ExportScreen} />
    <RootStack.Screen name="AccountSettings" component={AccountSettingsScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    <RootStack.Screen name="AddEmail" component={AddEmailScreen} />
    <RootStack.Screen name="AddEmailCode" component={AddEmailCodeScreen} />
  </>
);
