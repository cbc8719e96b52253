import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHttpClient } from '../../../providers/connectivity/useHttpClient';
import { useSessionState } from '../../../providers/session/useSessionState';
import { hasErrorCode } from '../../../shared/api/apiError';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { type CodeDelivery, verifyProviderCredential } from '../api/authRequests';
import { CodeStep } from '../components/CodeStep';

const RESEND_AFTER_SECONDS = 60;

/** Confirms the address of an Apple or Google account for which the provider is not authoritative. */
export function SignInProviderCodeScreen({ route }: RootScreenProps<'SignInProviderCode'>): ReactElement {
  const { t } = useTranslation('auth');
  const httpClient = useHttpClient();
  const { signIn } = useSessionState();

  async function submitCredential(emailCode?: string) {
    await signIn(await verifyProviderCredential(httpClient, { ...route.params.credential, emailCode }));
  }

  // The server sends a code whenever it receives the credential without one.
  async function resendCode(): Promise<CodeDelivery> {
    await submitCredential().catch((error: unknown) => {
      if (!hasErrorCode(error, 'email_code_required')) throw error;
    });
    return { resendAfterSeconds: RESEND_AFTER_SECONDS };
  }

  return (
    <CodeStep
      screenTitle={t('email.screenTitle')}
      description={t('code.providerDescription')}
      resendAfterSeconds={RESEND_AFTER_SECONDS}
      verifyCode={submitCredential}
      resendCode={resendCode}
    />
  );
}
