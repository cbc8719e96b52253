import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../providers/session/useSession';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { showToast } from '../../../shared/ui/toastStore';
import { type CodeDelivery, requestAdditionalEmailCode, verifyAdditionalEmail } from '../api/authRequests';
import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';
import { StepLayout } from '../components/StepLayout';

export function AddEmailScreen({ navigation }: RootScreenProps<'AddEmail'>): ReactElement {
  const { t } = useTranslation('auth');
  const api = useApi();
  const queryClient = useQueryClient();
  const [email, setEmail] = useState('');
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);

  async function sendCode(enteredEmail: string) {
    setEmail(enteredEmail);
    setDelivery(await requestAdditionalEmailCode(api, enteredEmail));
  }

  async function verifyCode(code: string) {
    queryClient.setQueryData(queryKeys.getUserKey(), await verifyAdditionalEmail(api, { email, code }));
    // The new address may have invites, or may prove the ownership of a pending company.
    void queryClient.invalidateQueries({ queryKey: queryKeys.getReceivedInvitesKey() });
    void queryClient.invalidateQueries({ queryKey: queryKeys.getCompaniesKey() });
    showToast({ message: t('addEmail.added', { email }), tone: 'success' });
    navigation.goBack();
  }

  if (!delivery) {
    return (
      <StepLayout
        screenTitle={t('addEmail.screenTitle')}
        icon="mail-outline"
        title={t('addEmail.title')}
        description={t('addEmail.description')}
      >
        <EmailForm defaultEmail={email} onSubmit={sendCode} />
      </StepLayout>
    );
  }

  return (
    <StepLayout
      screenTitle={t('addEmail.screenTitle')}
      icon="keypad-outline"
      title={t('code.title')}
      description={t('code.description', { email })}
      onBack={() => setDelivery(null)}
    >
      <CodeForm
        resendAfterSeconds={delivery.resendAfterSeconds}
        verifyCode={verifyCode}
        resendCode={() => requestAdditionalEmailCode(api, email)}
      />
    </StepLayout>
  );
}
