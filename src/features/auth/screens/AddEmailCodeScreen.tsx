import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../providers/session/useSession';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { showToast } from '../../../shared/ui/toastStore';
import { requestAdditionalEmailCode, verifyAdditionalEmail } from '../api/authRequests';
import { CodeStep } from '../components/CodeStep';

/** AddEmail and AddEmailCode. */
const FLOW_SCREEN_COUNT = 2;

export function AddEmailCodeScreen({ navigation, route }: RootScreenProps<'AddEmailCode'>): ReactElement {
  const { t } = useTranslation('auth');
  const { email, resendAfterSeconds } = route.params;
  const api = useApi();
  const queryClient = useQueryClient();

  async function verifyCode(code: string) {
    queryClient.setQueryData(queryKeys.getUserKey(), await verifyAdditionalEmail(api, { email, code }));
    // The new address may have invites, or may prove the ownership of a pending company.
    void queryClient.invalidateQueries({ queryKey: queryKeys.getReceivedInvitesKey() });
    void queryClient.invalidateQueries({ queryKey: queryKeys.getCompaniesKey() });
    showToast({ message: t('addEmail.added', { email }), tone: 'success' });
    if (navigation.isFocused()) navigation.pop(FLOW_SCREEN_COUNT);
  }

  return (
    <CodeStep
      screenTitle={t('addEmail.screenTitle')}
      description={t('code.description', { email })}
      resendAfterSeconds={resendAfterSeconds}
      verifyCode={verifyCode}
      resendCode={() => requestAdditionalEmailCode(api, email)}
    />
  );
}
