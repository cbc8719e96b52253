import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import { showToast } from '../../../shared/ui/toastStore';

/** Opens the top-up, or tells a member who may not top up whom to ask. */
export function useRequestTopUp(): () => void {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { name, permissions } = useActiveCompany();

  return () => {
    if (permissions.canTopUp) navigation.navigate('TopUpAmount');
    else showToast({ message: t('uncharged.askColleague', { company: name }), tone: 'info' });
  };
}
