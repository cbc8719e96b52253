import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../providers/session/useSession';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { requestAdditionalEmailCode } from '../api/authRequests';
import { EmailForm } from '../components/EmailForm';
import { StepLayout } from '../components/StepLayout';

export function AddEmailScreen({ navigation }: RootScreenProps<'AddEmail'>): ReactElement {
  const { t } = useTranslation('auth');
  const api = useApi();

  async function sendCode(email: string) {
    const { resendAfterSeconds } = await requestAdditionalEmailCode(api, email);
    // The user may have left while the request was pending.
    if (navigation.isFocused()) navigation.navigate('AddEmailCode', { email, resendAfterSeconds });
  }

  return (
    <StepLayout
      screenTitle={t('addEmail.screenTitle')}
      icon="mail-outline"
      title={t('addEmail.title')}
      description={t('addEmail.description')}
    >
      <EmailForm onSubmit={sendCode} />
    </StepLayout>
  );
}
