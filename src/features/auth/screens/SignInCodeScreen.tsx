import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHttpClient } from '../../../providers/connectivity/useHttpClient';
import { useSessionState } from '../../../providers/session/useSessionState';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { requestSignInCode, verifySignInCode } from '../api/authRequests';
import { CodeStep } from '../components/CodeStep';

export function SignInCodeScreen({ route }: RootScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation('auth');
  const { email, resendAfterSeconds } = route.params;
  const httpClient = useHttpClient();
  const { signIn } = useSessionState();

  return (
    <CodeStep
      screenTitle={t('email.screenTitle')}
      description={t('code.description', { email })}
      resendAfterSeconds={resendAfterSeconds}
      verifyCode={async (code) => signIn(await verifySignInCode(httpClient, { email, code }))}
      resendCode={() => requestSignInCode(httpClient, email)}
    />
  );
}
