import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCompanySelection } from '../../../providers/active-company/useActiveCompany';
import type { Schemas } from '../../../shared/api/schemas';
import { SearchField } from '../../../shared/ui/SearchField';
import { Text } from '../../../shared/ui/Text';
import { useInvoiceCounts } from '../api/companyQueries';
import { filterCompanies } from '../filterCompanies';
import { CompanyCard } from './CompanyCard';
import { ReceivedInvites } from './ReceivedInvites';

const MIN_SEARCHABLE_COMPANY_COUNT = 8;

export function CompanyList({ onSelect }: { onSelect: (company: Schemas['Company']) => void }): ReactElement {
  const { t } = useTranslation('companies');
  const { companies, activeCompany } = useCompanySelection();
  const counts = useInvoiceCounts().data?.items;
  const [search, setSearch] = useState('');
  const isSearchable = companies.length >= MIN_SEARCHABLE_COMPANY_COUNT;
  const visibleCompanies = isSearchable ? filterCompanies(companies, search) : companies;

  return (
    <>
      {/* Below a long list, an invite would go unnoticed. */}
      {isSearchable && <ReceivedInvites />}
      <View className="gap-2">
        {isSearchable && <SearchField value={search} onChangeText={setSearch} placeholder={t('picker.search')} />}
        {visibleCompanies.map((company) => (
          <CompanyCard
            key={company.id}
            company={company}
            counts={counts?.find(({ companyId }) => companyId === company.id)}
            isSelected={company.id === activeCompany?.id}
            onPress={() => onSelect(company)}
          />
        ))}
        {visibleCompanies.length === 0 && (
          <Text color="secondary" className="px-4 py-8 text-center">
            {t('picker.noMatch')}
          </Text>
        )}
      </View>
      {!isSearchable && <ReceivedInvites />}
    </>
  );
}
