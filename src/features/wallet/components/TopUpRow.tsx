import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { formatShortDate, formatTime } from '../../../shared/format/dates';
import { formatMoney } from '../../../shared/format/money';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { Text } from '../../../shared/ui/Text';
import { TOP_UP_STATUS_STYLES } from '../topUpStatus';

export function TopUpRow({ topUp }: { topUp: Schemas['TopUpSummary'] }): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const { id: topUpId, status, claim, createdAt } = topUp;
  const timeText = t('history.created', { date: formatShortDate(createdAt), time: formatTime(createdAt) });
  const isClaimOpen = claim?.status === 'open';

  return (
    <Row
      leading={isClaimOpen ? <IconTile icon="search" tone="warning" /> : <IconTile {...TOP_UP_STATUS_STYLES[status]} />}
      title={isClaimOpen ? t('claim.open.title') : t(`statuses.${status}`)}
      description={claim?.status === 'resolved' ? `${timeText}\n${t('claim.resolved.title')}` : timeText}
      trailing={
        <Text variant="label" isTabular>
          {formatMoney(status === 'credited' ? topUp.creditedCents : topUp.amountCents)}
        </Text>
      }
      hasChevron
      onPress={() => navigation.navigate('TopUpPayment', { topUpId })}
    />
  );
}
