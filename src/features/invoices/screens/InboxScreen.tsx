import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CompanyHeaderCard } from '../../../providers/active-company/CompanyHeaderCard';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import { usePendingActionQueue } from '../../../providers/pending-actions/usePendingActions';
import { useApi } from '../../../providers/session/useSession';
import type { InvoiceFilter } from '../../../shared/api/schemas';
import type { TabScreenProps } from '../../../shared/navigation/routes';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { SearchField } from '../../../shared/ui/SearchField';
import { getInvoiceSummaryQuery } from '../api/invoiceQueries';
import { CompanyBanner } from '../components/inbox/CompanyBanner';
import { EmptyInbox } from '../components/inbox/EmptyInbox';
import { InboxFilters } from '../components/inbox/InboxFilters';
import { InboxTotals } from '../components/inbox/InboxTotals';
import { InvoiceList } from '../components/inbox/InvoiceList';
import { useDebouncedValue } from '../hooks/useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 200;

export function InboxScreen({ navigation, route }: TabScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation('invoices');
  const { id: companyId } = useActiveCompany();

  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const { data: hasInvoices = true } = useQuery({
    ...getInvoiceSummaryQuery(useApi(), usePendingActionQueue(), companyId),
    select: (summary) => summary.hasInvoices,
  });

  const filter = route.params?.filter ?? 'all';
  const selectFilter = (newFilter: InvoiceFilter) => navigation.setParams({ filter: newFilter });

  if (!hasInvoices) return <EmptyInbox />;

  const header = (
    <View className="gap-1.5 pb-1.5 pt-2">
      <CompanyHeaderCard title={t('inbox.title')}>
        <InboxTotals companyId={companyId} />
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              maxLength={MAX_SEARCH_LENGTH}
              placeholder={t('inbox.searchPlaceholder')}
            />
          </View>
          <View className="rounded-xl bg-muted">
            <IconButton
              icon="download-outline"
              color="secondary"
              label={t('inbox.export')}
              onPress={() => navigation.navigate('Export', { companyId })}
            />
          </View>
        </View>
      </CompanyHeaderCard>
      <InboxFilters companyId={companyId} selectedFilter={filter} onSelect={selectFilter} />
      <CompanyBanner />
    </View>
  );

  return (
    <Screen isScrollable={false}>
      <InvoiceList
        companyId={companyId}
        filter={filter}
        search={search}
        header={header}
        onSearchAll={() => selectFilter('all')}
      />
    </Screen>
  );
}
