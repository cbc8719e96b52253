import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { formatExpiry } from '../../../shared/format/expiry';
import { Button } from '../../../shared/ui/Button';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { showErrorToast, showToast } from '../../../shared/ui/toastStore';
import { useAcceptInvite } from '../api/companyMutations';
import { useReceivedInvites } from '../api/companyQueries';

export function ReceivedInvites(): ReactElement | null {
  const { t } = useTranslation(['companies', 'common']);
  const invites = useReceivedInvites().data?.items ?? [];
  const acceptance = useAcceptInvite();

  function acceptInvite({ code }: Schemas['ReceivedInvite']): void {
    // The callbacks of mutate would not run, because the new company can remount this list.
    acceptance
      .mutateAsync(code)
      .then(() => showToast({ message: t('invite.accepted'), tone: 'success' }), showErrorToast);
  }

  if (invites.length === 0) return null;
  return (
    <RowGroup label={t('invite.pending', { count: invites.length })}>
      {invites.map((invite) => (
        <Row
          key={invite.id}
          title={invite.companyName}
          description={`${t(`common:roles.${invite.role}`)} · ${formatExpiry(invite.expiresAt)}`}
          leading={<IconTile icon="mail-unread-outline" />}
          trailing={
            <Button
              variant="tint"
              size="small"
              label={t('invite.accept')}
              aria-label={t('invite.acceptNamed', { name: invite.companyName })}
              isLoading={acceptance.isPending && acceptance.variables === invite.code}
              onPress={() => acceptInvite(invite)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
