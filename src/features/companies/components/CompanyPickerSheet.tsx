import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanySelection } from '../../../providers/active-company/useActiveCompany';
import { refetchCompanies } from '../../../shared/api/companyCache';
import type { Schemas } from '../../../shared/api/schemas';
import { Sheet } from '../../../shared/ui/Sheet';
import { CompanyList } from './CompanyList';
import { InviteCodeSheet } from './InviteCodeSheet';
import { PickerActions } from './PickerActions';

interface CompanyPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CompanyPickerSheet({ isOpen, onClose }: CompanyPickerSheetProps): ReactElement {
  const { t } = useTranslation('companies');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { selectCompany } = useCompanySelection();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);

  useEffect(() => {
    if (isOpen) void refetchCompanies(queryClient);
  }, [isOpen, queryClient]);

  // The sheet is outside the navigator, so it would cover the screen that a tapped push opens.
  useEffect(
    () =>
      navigation.addListener('state', () => {
        setIsCodeSheetOpen(false);
        onClose();
      }),
    [navigation, onClose],
  );

  function openCompany({ id, status }: Schemas['Company']): void {
    onClose();
    if (status === 'closed') navigation.navigate('CloseCompany', { companyId: id });
    else selectCompany(id);
  }

  function addCompany(): void {
    onClose();
    navigation.navigate('CompanySetup');
  }

  return (
    <>
      <Sheet isOpen={isOpen && !isCodeSheetOpen} onClose={onClose} title={t('picker.title')}>
        <CompanyList onSelect={openCompany} />
        <PickerActions onEnterCode={() => setIsCodeSheetOpen(true)} onAddCompany={addCompany} />
      </Sheet>
      <InviteCodeSheet isOpen={isOpen && isCodeSheetOpen} onClose={() => setIsCodeSheetOpen(false)} />
    </>
  );
}
