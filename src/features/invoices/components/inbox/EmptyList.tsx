import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceFilter } from '../../../../shared/api/schemas';
import { Button } from '../../../../shared/ui/Button';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import type { IconName } from '../../../../shared/ui/Icon';

const FILTER_ICONS: Record<InvoiceFilter, IconName> = {
  all: 'file-tray-outline',
  unpaid: 'checkmark-done-outline',
  overdue: 'calendar-clear-outline',
  paid: 'receipt-outline',
};

interface EmptyListProps {
  filter: InvoiceFilter;
  isSearch: boolean;
  onSearchAll: () => void;
}

export function EmptyList({ filter, isSearch, onSearchAll }: EmptyListProps): ReactElement {
  const { t } = useTranslation('invoices');

  if (!isSearch) {
    return (
      <EmptyState
        icon={FILTER_ICONS[filter]}
        title={t(`empty.${filter}.title`)}
        description={t(`empty.${filter}.description`)}
      />
    );
  }

  return (
    <EmptyState icon="search-outline" title={t('empty.search.title')} description={t('empty.search.description')}>
      {filter !== 'all' && (
        <Button variant="tint" size="small" label={t('empty.search.searchAll')} onPress={onSearchAll} />
      )}
    </EmptyState>
  );
}
