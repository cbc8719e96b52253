import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { formatShortDate } from '../../../shared/format/dates';
import { formatExpiry } from '../../../shared/format/expiry';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Sheet } from '../../../shared/ui/Sheet';
import { StatusPill } from '../../../shared/ui/StatusPill';
import { InviteActions } from './InviteActions';
import { PersonRow } from './PersonRow';

const STATUS_STYLES = {
  pending: { icon: 'mail-outline', tone: 'warning' },
  accepted: { icon: 'checkmark', tone: 'success' },
  expired: { icon: 'time-outline', tone: 'neutral' },
  revoked: { icon: 'close', tone: 'neutral' },
} as const;

export function InviteList({ invites }: { invites: Schemas['Invite'][] }): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const [editedInvite, setEditedInvite] = useState<Schemas['Invite'] | null>(null);
  const closeSheet = (): void => setEditedInvite(null);

  return (
    <>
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
                isPending ? { label: t('manageInvite', { email }), onPress: () => setEditedInvite(invite) } : undefined
              }
            />
          );
        })}
      </RowGroup>
      <Sheet isOpen={editedInvite !== null} onClose={closeSheet} title={editedInvite?.email ?? ''}>
        {editedInvite && <InviteActions invite={editedInvite} onDone={closeSheet} />}
      </Sheet>
    </>
  );
}
