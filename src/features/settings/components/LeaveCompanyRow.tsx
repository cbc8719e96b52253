import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { Spinner } from '../../../shared/ui/Spinner';
import { showErrorToast, showToast } from '../../../shared/ui/toastStore';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useLeaveCompany } from '../api/settingsMutations';

export function LeaveCompanyRow({ company }: { company: Schemas['Company'] }): ReactElement {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const leaving = useLeaveCompany(company.id);
  const leading = <IconTile icon="person-remove-outline" />;

  async function leaveCompany(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('leave.title'),
      message: t('leave.message', { name: company.name }),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The callbacks of mutate would not run, because this row unmounts with the company.
    await leaving.mutateAsync().then(() => showToast({ message: t('leave.done'), tone: 'success' }), showErrorToast);
  }

  if (company.isSoleOwner) {
    return <Row title={t('leave.action')} titleColor="caption" description={t('leave.soleOwner')} leading={leading} />;
  }
  return (
    <Row
      title={t('leave.action')}
      description={company.name}
      leading={leading}
      trailing={leaving.isPending && <Spinner />}
      disabled={leaving.isPending}
      onPress={() => void leaveCompany()}
    />
  );
}
