import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CompanyPickerSheet } from '../features/companies/components/CompanyPickerSheet';
import { BankReturnPrompt } from '../features/invoices/components/pay/BankReturnPrompt';
import { useCompanySelection } from '../providers/active-company/useActiveCompany';
import { CompanyPickerContext } from '../providers/active-company/useCompanyPicker';
import { OverlayProvider } from '../shared/ui/OverlayProvider';
import { accountScreens } from './accountScreens';
import { companyScreens } from './companyScreens';
import { keepHomeRouteFirst } from './keepHomeRouteFirst';
import { OfflineBanner } from './OfflineBanner';
import { RootStack } from './RootStack';
import { SessionEffects } from './SessionEffects';
import { useNavigationTheme } from './useNavigationTheme';
import { useStackScreenOptions } from './useStackScreenOptions';

export function SignedInNavigator(): ReactElement {
  const { activeCompany } = useCompanySelection();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const companyPicker = useMemo(() => ({ openCompanyPicker: () => setIsPickerOpen(true) }), []);

  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsNavigationReady(true)}
    >
      <CompanyPickerContext value={companyPicker}>
        <OverlayProvider>
          <OfflineBanner />
          {/* This provider measures the insets that remain below the banner. */}
          <SafeAreaProvider>
            <RootStack.Navigator screenOptions={useStackScreenOptions()} UNSTABLE_router={keepHomeRouteFirst}>
              {activeCompany && companyScreens}
              {accountScreens}
            </RootStack.Navigator>
          </SafeAreaProvider>
          {isNavigationReady && <SessionEffects />}
          <BankReturnPrompt />
          <CompanyPickerSheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
        </OverlayProvider>
      </CompanyPickerContext>
    </NavigationContainer>
  );
}
