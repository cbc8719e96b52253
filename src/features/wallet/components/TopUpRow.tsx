import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { formatShortDate } from '../../../shared/format/dates';
import { formatMoney } from '../../../shared/format/money';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { TOP_UP_STATUS_STYLES } from '../topUpStatus';

export function TopUpRow({ topUp }: { topUp: Schemas['TopUpSummary'] }): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const { id: topUpId, status, claim, createdAt } = topUp;
  const isClaimOpen = claim?.status === 'open';
  const statusText = `${isClaimOpen ? t('claim.open.title') : t(`statuses.${status}`)} · ${formatShortDate(createdAt)}`;

  return (
    <Row
      leading={isClaimOpen ? <IconTile icon="search" tone="warning" /> : <IconTile {...TOP_UP_STATUS_STYLES[status]} />}
      title={t('history.row', { amount: formatMoney(status === 'credited' ? topUp.creditedCents : topUp.amountCents) })}
      description={claim?.status === 'resolved' ? `${statusText}\n${t('claim.resolved.title')}` : statusText}
      onPress={() => navigation.navigate('TopUpPayment', { topUpId })}
    />
  );
}
