import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCompanySelection } from '../../../providers/active-company/useActiveCompany';
import { getToday } from '../../../shared/format/dates';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { HeaderBar } from '../../../shared/ui/HeaderBar';
import { IconTile } from '../../../shared/ui/IconTile';
import { QueryState } from '../../../shared/ui/QueryState';
import { RadioRow } from '../../../shared/ui/RadioRow';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { useExportSummary } from '../api/exportQueries';
import { ExportActions } from '../components/ExportActions';
import { ExportSummaryCard, ExportSummarySkeleton } from '../components/ExportSummaryCard';
import { PeriodPicker } from '../components/PeriodPicker';
import { DATE_FIELDS, type ExportPeriod, getDefaultMonth, toQueryString } from '../exportPeriod';

const ARCHIVE_PARTS = [
  { name: 'documents', icon: 'documents-outline' },
  { name: 'summary', icon: 'grid-outline' },
  { name: 'wallet', icon: 'wallet-outline' },
] as const;

export function ExportScreen({ route }: RootScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation('export');
  const { companyId, isEverything } = route.params;
  const company = useCompanySelection().companies.find(({ id }) => id === companyId);
  const [period, setPeriod] = useState<ExportPeriod>(() => ({
    type: isEverything ? 'everything' : 'month',
    dateField: 'receivedAt',
    ...getDefaultMonth(company?.createdAt ?? getToday()),
  }));
  const queryString = toQueryString(period);
  const query = useExportSummary(companyId, queryString);
  const changePeriod = (changes: Partial<ExportPeriod>) => setPeriod({ ...period, ...changes });

  return (
    <Screen
      header={<HeaderBar title={t('title')} subtitle={company?.name} />}
      // The key cancels the download of the previous period and discards its archive.
      footer={<ExportActions key={queryString} companyId={companyId} queryString={queryString} summary={query.data} />}
    >
      <PeriodPicker period={period} onChange={changePeriod} />
      <View>
        <QueryState query={query} skeleton={<ExportSummarySkeleton />}>
          {(summary) => <ExportSummaryCard companyId={companyId} period={period} summary={summary} />}
        </QueryState>
      </View>
      {period.type !== 'everything' && (
        <View role="radiogroup" aria-label={t('dateFieldTitle')}>
          <RowGroup label={t('dateFieldTitle')}>
            {DATE_FIELDS.map((dateField) => (
              <RadioRow
                key={dateField}
                title={t(`dateFields.${dateField}.title`)}
                description={t(`dateFields.${dateField}.description`)}
                isSelected={dateField === period.dateField}
                onPress={() => changePeriod({ dateField })}
              />
            ))}
          </RowGroup>
        </View>
      )}
      <RowGroup label={t('contentsTitle')}>
        {ARCHIVE_PARTS.map(({ name, icon }) => (
          <Row
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`contents.${name}.title`)}
            description={t(`contents.${name}.description`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
