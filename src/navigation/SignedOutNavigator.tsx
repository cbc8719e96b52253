import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { SignInCodeScreen } from '../features/auth/screens/SignInCodeScreen';
import { SignInEmailScreen } from '../features/auth/screens/SignInEmailScreen';
import { SignInProviderCodeScreen } from '../features/auth/screens/SignInProviderCodeScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { createQueryClient } from '../providers/query/createQueryClient';
import { OverlayProvider } from '../shared/ui/OverlayProvider';
import { RootStack } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';
import { useStackScreenOptions } from './useStackScreenOptions';

export function SignedOutNavigator(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
        <OverlayProvider>
          <RootStack.Navigator screenOptions={useStackScreenOptions()}>
            <RootStack.Screen name="SignIn" component={SignInScreen} />
            <RootStack.Screen name="SignInEmail" component={SignInEmailScreen} />
            <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
            <RootStack.Screen name="SignInProviderCode" component={SignInProviderCodeScreen} />
          </RootStack.Navigator>
        </OverlayProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
