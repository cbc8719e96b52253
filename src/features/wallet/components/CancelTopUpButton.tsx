import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { Button } from '../../../shared/ui/Button';
import { showErrorToast } from '../../../shared/ui/toastStore';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useCancelTopUp } from '../api/topUpMutations';

export function CancelTopUpButton({ topUp }: { topUp: Schemas['TopUp'] }): ReactElement {
  const { t } = useTranslation(['wallet', 'common']);
  const confirm = useConfirm();
  const cancellation = useCancelTopUp(topUp);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) await cancellation.mutateAsync().catch(showErrorToast);
  }

  return (
    <Button
      variant="danger-link"
      size="small"
      label={t('common:actions.cancel')}
      isLoading={cancellation.isPending}
      onPress={() => void confirmCancellation()}
    />
  );
}
