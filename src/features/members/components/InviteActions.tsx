import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Spinner } from '../../../shared/ui/Spinner';
import { showErrorToast, showToast } from '../../../shared/ui/toastStore';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useCreateInvite, useRevokeInvite } from '../api/memberMutations';

interface InviteActionsProps {
  invite: Schemas['Invite'];
  onDone: () => void;
}

export function InviteActions({ invite, onDone }: InviteActionsProps): ReactElement {
  const { t } = useTranslation('members');
  const { id, companyId, email, role } = invite;
  const confirm = useConfirm();
  const resending = useCreateInvite(companyId);
  const revocation = useRevokeInvite(companyId);
  const isBusy = resending.isPending || revocation.isPending;

  function reportSuccess(message: string): void {
    showToast({ message, tone: 'success' });
    onDone();
  }

  function resendInvite(): void {
    resending.mutate(
      { email, role },
      { onSuccess: () => reportSuccess(t('invite.sent', { email })), onError: showErrorToast },
    );
  }

  async function revokeInvite(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('revoke.title'),
      message: t('revoke.message', { email }),
      confirmLabel: t('revoke.confirm'),
      cancelLabel: t('revoke.keep'),
      isDestructive: true,
    });
    if (isConfirmed)
      revocation.mutate(id, { onSuccess: () => reportSuccess(t('revoke.done')), onError: showErrorToast });
  }

  return (
    <RowGroup>
      <Row
        title={t('resend')}
        description={t('resendDescription')}
        leading={<IconTile icon="paper-plane-outline" tone="tint" />}
        trailing={resending.isPending && <Spinner />}
        disabled={isBusy}
        onPress={resendInvite}
      />
      <Row
        title={t('revoke.action')}
        titleColor="on-danger"
        leading={<IconTile icon="close" tone="danger" />}
        trailing={revocation.isPending && <Spinner />}
        disabled={isBusy}
        onPress={() => void revokeInvite()}
      />
    </RowGroup>
  );
}
