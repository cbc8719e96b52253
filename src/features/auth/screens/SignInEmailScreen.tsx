import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHttpClient } from '../../../providers/connectivity/useHttpClient';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { requestSignInCode } from '../api/authRequests';
import { EmailForm } from '../components/EmailForm';
import { StepLayout } from '../components/StepLayout';

export function SignInEmailScreen({ navigation }: RootScreenProps<'SignInEmail'>): ReactElement {
  const { t } = useTranslation('auth');
  const httpClient = useHttpClient();

  async function sendCode(email: string) {
    const { resendAfterSeconds } = await requestSignInCode(httpClient, email);
    navigation.navigate('SignInCode', { email, resendAfterSeconds });
  }

  return (
    <StepLayout
      screenTitle={t('email.screenTitle')}
      icon="mail-outline"
      title={t('email.title')}
      description={t('email.description')}
    >
      <EmailForm onSubmit={sendCode} />
    </StepLayout>
  );
}
