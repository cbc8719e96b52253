import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanySelection } from '../providers/active-company/useActiveCompany';
import { parsePushPayload, type PushPayload } from '../providers/push/pushPayload';
import { useServices } from '../providers/services/useServices';
import { useApi } from '../providers/session/useSession';
import { invalidateCompany } from '../shared/api/invalidateCompany';
import { getCompaniesQuery } from '../shared/api/sharedQueries';
import { showErrorToast, showToast } from '../shared/ui/toastStore';
import { getPushRoutes } from './getPushRoutes';

/** Opens the screen of each tapped push, after switching to its company. */
export function usePushRouting(): void {
  const { t } = useTranslation('app');
  const { push } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { activeCompany, companies, selectCompany } = useCompanySelection();
  const [openedPush, setOpenedPush] = useState<PushPayload | null>(null);
  const lastRoutedPush = useRef<PushPayload | null>(null);

  async function findCompany(companyId: string) {
    const hasId = ({ id }: { id: string }) => id === companyId;
    // A company that the cached list lacks may have been joined on another device.
    const fetchCompanies = () => queryClient.fetchQuery({ ...getCompaniesQuery(api), staleTime: 0 });
    return companies.find(hasId) ?? (await fetchCompanies()).items.find(hasId);
  }

  const handleOpen = useEffectEvent(async (payload: PushPayload) => {
    const company = await findCompany(payload.companyId);
    if (!company) return showToast({ message: t('push.accessLost'), tone: 'error' });

    void invalidateCompany(queryClient, company.id);
    if (company.id !== activeCompany?.id) {
      // Screens of the previous company must not render with the next one.
      if (activeCompany) navigation.reset({ routes: [{ name: 'Tabs' }] });
      selectCompany(company.id);
      showToast({ message: t('push.companySwitched', { name: company.name }), tone: 'info' });
    }
    setOpenedPush(payload);
  });

  useEffect(
    () =>
      push.onOpen((data) => {
        const payload = parsePushPayload(data);
        if (payload) handleOpen(payload).catch(showErrorToast);
      }),
    [push],
  );

  // The company's screens are registered only after the render that makes it active.
  const routablePush = openedPush?.companyId === activeCompany?.id ? openedPush : null;
  useEffect(() => {
    if (!routablePush || routablePush === lastRoutedPush.current) return;
    lastRoutedPush.current = routablePush;
    navigation.dispatch(CommonActions.reset({ routes: getPushRoutes(routablePush) }));
  }, [navigation, routablePush]);
}
