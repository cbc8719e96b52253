import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHttpClient } from '../../../providers/connectivity/useHttpClient';
import { useSessionState } from '../../../providers/session/useSessionState';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { requestSignInCode, verifySignInCode } from '../api/authRequests';
import { CodeForm } from '../components/CodeForm';
import { StepLayout } from '../components/StepLayout';

export function SignInCodeScreen({ route }: RootScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation('auth');
  const { email, resendAfterSeconds } = route.params;
  const httpClient = useHttpClient();
  const { signIn } = useSessionState();

  return (
    <StepLayout
      screenTitle={t('email.screenTitle')}
      icon="keypad-outline"
      title={t('code.title')}
      description={t('code.description', { email })}
    >
      <CodeForm
        resendAfterSeconds={resendAfterSeconds}
        verifyCode={async (code) => signIn(await verifySignInCode(httpClient, { email, code }))}
        resendCode={() => requestSignInCode(httpClient, email)}
      />
    </StepLayout>
  );
}
