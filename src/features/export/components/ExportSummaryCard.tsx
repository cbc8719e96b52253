import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCompanySelection } from '../../../providers/active-company/useActiveCompany';
import type { Schemas } from '../../../shared/api/schemas';
import { formatDate } from '../../../shared/format/dates';
import { formatInteger } from '../../../shared/format/money';
import { Banner } from '../../../shared/ui/Banner';
import { Card } from '../../../shared/ui/Card';
import { IconTile } from '../../../shared/ui/IconTile';
import { Skeleton } from '../../../shared/ui/Skeleton';
import { Text } from '../../../shared/ui/Text';
import { useAnnouncement } from '../../../shared/ui/useAnnouncement';
import type { ExportPeriod } from '../exportPeriod';

interface ExportSummaryCardProps {
  companyId: string;
  period: ExportPeriod;
  summary: Schemas['ExportSummary'];
}

export function ExportSummarySkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card accessible role="progressbar" aria-label={t('loading')} variant="panel" className="gap-2 p-5">
      <Skeleton className="h-[34px] w-1/2" />
      <Skeleton className="h-[18px] w-2/3" />
    </Card>
  );
}

export function ExportSummaryCard({ companyId, period, summary }: ExportSummaryCardProps): ReactElement {
  const { t } = useTranslation('export');
  const navigation = useNavigation();
  const { activeCompany } = useCompanySelection();
  const { invoiceCount, unchargedCount } = summary;
  const isEverything = period.type === 'everything';
  const countText = t('invoiceCount', { count: invoiceCount, countText: formatInteger(invoiceCount) });
  // The issue date of an uncharged invoice is withheld, so it is unknown whether it belongs to the period.
  const unchargedKey = !isEverything && period.dateField === 'issueDate' ? 'possiblyOmitted' : 'omitted';
  const canTopUp = activeCompany?.id === companyId && activeCompany.permissions.canTopUp;
  useAnnouncement(countText);

  return (
    <Card variant="panel" className="gap-3 p-5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="amount">{countText}</Text>
          <Text color="secondary">
            {isEverything ? t('allDocuments') : `${formatDate(period.fromDate)} – ${formatDate(period.toDate)}`}
          </Text>
        </View>
        <IconTile icon="archive-outline" tone={invoiceCount > 0 ? 'tint' : 'neutral'} size="medium" />
      </View>
      {invoiceCount === 0 && <Banner tone="neutral" icon="information-circle-outline" message={t('empty')} />}
      {unchargedCount > 0 && (
        <Banner
          tone="warning"
          icon="lock-closed"
          title={t(unchargedKey, { count: unchargedCount })}
          message={t('omittedReason')}
          action={canTopUp ? { label: t('topUp'), onPress: () => navigation.navigate('TopUpAmount') } : undefined}
        />
      )}
    </Card>
  );
}
