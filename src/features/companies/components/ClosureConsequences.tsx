import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { formatMoney } from '../../../shared/format/money';
import { Avatar } from '../../../shared/ui/Avatar';
import { InfoRow } from '../../../shared/ui/InfoRow';
import { ROLE_TONES } from '../../../shared/ui/RolePill';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';

interface ClosureConsequencesProps {
  company: Schemas['Company'];
  members: Schemas['Member'][];
}

export function ClosureConsequences({ company, members }: ClosureConsequencesProps): ReactElement {
  const { t } = useTranslation(['companies', 'common']);
  const balanceCents = company.walletBalanceCents;

  return (
    <>
      {company.permissions.canRemove ? (
        <RowGroup>
          <InfoRow icon="trash-outline" tone="danger" title={t('remove.heading')} text={t('remove.text')} />
        </RowGroup>
      ) : (
        <RowGroup label={t('close.consequences')}>
          <InfoRow
            icon="swap-horizontal"
            tone="danger"
            title={t('close.providerTitle')}
            text={t('close.providerText')}
          />
          <InfoRow
            icon="archive-outline"
            tone="warning"
            title={t('close.archiveTitle')}
            text={t('close.archiveText')}
          />
          <InfoRow
            icon="wallet-outline"
            title={t('close.balanceTitle', { balance: formatMoney(balanceCents) })}
            text={t(balanceCents > 0 ? 'close.refundText' : 'close.noRefundText')}
          />
        </RowGroup>
      )}
      <RowGroup label={t('close.members', { memberCount: members.length })}>
        {members.map(({ userId, email, role }) => (
          <Row
            key={userId}
            title={email}
            titleLineCount={1}
            description={t(`common:roles.${role}`)}
            leading={<Avatar name={email} tone={ROLE_TONES[role]} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
