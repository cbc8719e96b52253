import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { InvoiceFilter } from '../../../../shared/api/schemas';
import { useGutter } from '../../../../shared/theme/useGutter';
import { FilterChip } from '../../../../shared/ui/FilterChip';
import { INVOICE_FILTERS } from '../../api/invoiceQueries';
import { useInvoiceSummary } from '../../hooks/useInvoiceSummary';

interface InboxFiltersProps {
  companyId: string;
  selectedFilter: InvoiceFilter;
  onSelect: (filter: InvoiceFilter) => void;
}

export function InboxFilters({ companyId, selectedFilter, onSelect }: InboxFiltersProps): ReactElement {
  const { t } = useTranslation('invoices');
  const gutter = useGutter();
  const { summary } = useInvoiceSummary(companyId);
  const counts: Partial<Record<InvoiceFilter, number>> = {
    unpaid: summary?.unpaidCount,
    overdue: summary?.overdueCount,
  };

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: gutter, gap: 4 }}
    >
      {INVOICE_FILTERS.map((filter) => (
        <FilterChip
          key={filter}
          label={t(`inbox.filters.${filter}`)}
          count={counts[filter]}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ScrollView>
  );
}
