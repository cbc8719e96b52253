import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../providers/services/useServices';
import { useSessionState } from '../../../providers/session/useSessionState';
import { ApiError } from '../../../shared/api/apiError';
import { getErrorMessage } from '../../../shared/format/errorMessage';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { FieldMessage } from '../../../shared/ui/FieldMessage';
import { Icon } from '../../../shared/ui/Icon';
import { Spinner } from '../../../shared/ui/Spinner';
import { Text } from '../../../shared/ui/Text';
import { SignInHero } from '../components/SignInHero';
import { useProviderSignIn } from '../hooks/useProviderSignIn';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { AppleButton, GoogleButton } = useServices().identity;
  const { wasSessionRejected } = useSessionState();
  const { mutate, isPending, error } = useProviderSignIn();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { bottom } = useSafeAreaInsets();
  const errorMessage = error instanceof ApiError ? getErrorMessage(error) : t('providerFailed');

  return (
    <ScrollView className="flex-1 bg-surface" contentContainerStyle={{ flexGrow: 1 }} bounces={false}>
      <SignInHero />
      <View className="w-full max-w-content gap-6 self-center px-6 pt-6" style={{ paddingBottom: bottom + 16 }}>
        <View className="gap-2">
          <Text role="heading" variant="amount">
            {t('headline')}
          </Text>
          <Text variant="bodyLarge" color="secondary">
            {t('subline')}
          </Text>
        </View>
        <View className="gap-3">
          {wasSessionRejected && <Banner tone="info" icon="information-circle" message={t('sessionEnded')} />}
          <Button
            size="large"
            icon="mail"
            label={t('continueWithEmail')}
            disabled={isPending}
            onPress={() => navigation.navigate('SignInEmail')}
          />
          <AppleButton
            label={t('continueWithApple')}
            colorScheme={colorScheme}
            onPress={() => !isPending && mutate('apple')}
          />
          <GoogleButton
            label={t('continueWithGoogle')}
            colorScheme={colorScheme}
            onPress={() => !isPending && mutate('google')}
          />
          {error && <FieldMessage error={errorMessage} />}
          <View className="min-h-8 flex-row items-center justify-center gap-1.5">
            {isPending ? <Spinner /> : <Icon name="lock-closed" size={13} color="caption" />}
            <Text variant="caption" className="shrink">
              {t('privacy')}
            </Text>
          </View>
        </View>
      </View>
    </ScrollView>
  );
}
