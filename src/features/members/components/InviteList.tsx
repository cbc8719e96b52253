import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { formatShortDate } from '../../../shared/format/dates';
import { formatExpiry } from '../../../shared/format/expiry';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { StatusPill } from '../../../shared/ui/StatusPill';
import { showErrorToast, showToast } from '../../../shared/ui/toastStore';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useRevokeInvite } from '../api/memberMutations';
import { PersonRow } from './PersonRow';

const STATUS_STYLES = {
  pending: { icon: 'mail-outline', tone: 'warning' },
  accepted: { icon: 'checkmark', tone: 'success' },
  expired: { icon: 'time-outline', tone: 'neutral' },
  revoked: { icon: 'close', tone: 'neutral' },
} as const;

interface InviteListProps {
  companyId: string;
  invites: Schemas['Invite'][];
}

export function InviteList({ companyId, invites }: InviteListProps): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const confirm = useConfirm();
  const revocation = useRevokeInvite(companyId);

  async function revokeInvite({ id, email }: Schemas['Invite']): Promise<void> {
    const isConfirmed = await confirm({
      title: t('revoke.title'),
      message: t('revoke.message', { email }),
      confirmLabel: t('revoke.confirm'),
      cancelLabel: t('revoke.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revocation.mutate(id, {
      onSuccess: () => showToast({ message: t('revoke.done'), tone: 'success' }),
      onError: showErrorToast,
    });
  }

  return (
    <RowGroup label={t('invites', { inviteCount: invites.length })}>
      {invites.length === 0 && (
        <Row
          title={t('noInvitesTitle')}
          description={t('noInvitesText')}
          leading={<IconTile icon="mail-outline" isRound />}
        />
      )}
      {invites.map((invite) => {
        const { id, email, role, status } = invite;
        const isPending = status === 'pending';
        const timeText = isPending
          ? formatExpiry(invite.expiresAt)
          : t('sentOn', { date: formatShortDate(invite.createdAt) });
        return (
          <PersonRow
            key={id}
            email={email}
            description={`${t(`common:roles.${role}`)} · ${timeText}`}
            leading={<IconTile {...STATUS_STYLES[status]} isRound />}
            pill={<StatusPill label={t(`inviteStatus.${status}`)} tone={STATUS_STYLES[status].tone} />}
            menu={
              isPending ? { label: t('revoke.action', { email }), onPress: () => void revokeInvite(invite) } : undefined
            }
          />
        );
      })}
    </RowGroup>
  );
}
