import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCompanySelection } from '../../../providers/active-company/useActiveCompany';
import type { Schemas } from '../../../shared/api/schemas';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { HeaderCard } from '../../../shared/ui/HeaderCard';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { usePullToRefresh } from '../../../shared/ui/usePullToRefresh';
import { CompanyList } from '../components/CompanyList';
import { InviteCodeSheet } from '../components/InviteCodeSheet';
import { PickerActions } from '../components/PickerActions';
import { ReceivedInvites } from '../components/ReceivedInvites';

export function CompanyPickerScreen({ navigation }: RootScreenProps<'CompanyPicker'>): ReactElement {
  const { t } = useTranslation(['companies', 'common']);
  const queryClient = useQueryClient();
  const { companies, selectCompany } = useCompanySelection();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const refreshProps = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));
  const hasCompanies = companies.length > 0;

  const addCompany = (): void => navigation.navigate('CompanySetup');
  const openCodeSheet = (): void => setIsCodeSheetOpen(true);

  function openCompany({ id, status }: Schemas['Company']): void {
    if (status === 'closed') navigation.navigate('CloseCompany', { companyId: id });
    else selectCompany(id);
  }

  return (
    <Screen
      {...refreshProps}
      footer={hasCompanies && <PickerActions onEnterCode={openCodeSheet} onAddCompany={addCompany} />}
    >
      <HeaderCard
        title={t('picker.title')}
        accessory={
          <View className="-mr-2">
            <IconButton
              icon="settings-outline"
              label={t('common:tabs.settings')}
              onPress={() => navigation.navigate('AccountSettings')}
            />
          </View>
        }
      />
      {hasCompanies ? <CompanyList onSelect={openCompany} /> : <ReceivedInvites />}
      {!hasCompanies && (
        <EmptyState icon="business-outline" title={t('picker.emptyTitle')} description={t('picker.emptyDescription')}>
          <Button size="large" icon="add" label={t('picker.add')} onPress={addCompany} />
          <Button size="large" variant="outline" label={t('invite.enterCode')} onPress={openCodeSheet} />
        </EmptyState>
      )}
      <InviteCodeSheet isOpen={isCodeSheetOpen} onClose={() => setIsCodeSheetOpen(false)} />
    </Screen>
  );
}
