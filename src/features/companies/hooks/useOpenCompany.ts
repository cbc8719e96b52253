import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useCompanySelection } from '../../../providers/active-company/useActiveCompany';

type Destination = 'inbox' | 'topUp';

/** Returns a function that selects companyId and then navigates, because both routes need an active company. */
export function useOpenCompany(companyId: string): (destination: Destination) => void {
  const navigation = useNavigation();
  const { activeCompany, selectCompany } = useCompanySelection();
  const [request, setRequest] = useState<{ destination: Destination } | null>(null);
  const isActive = activeCompany?.id === companyId;

  useEffect(() => {
    if (!request || !isActive) return;
    if (request.destination === 'topUp') navigation.navigate('TopUpAmount');
    else navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true });
  }, [request, isActive, navigation]);

  return (destination) => {
    selectCompany(companyId);
    setRequest({ destination });
  };
}
