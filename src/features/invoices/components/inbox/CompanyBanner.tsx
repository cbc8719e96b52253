import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveCompany } from '../../../../providers/active-company/useActiveCompany';
import { useApi } from '../../../../providers/session/useSession';
import { getServiceInfoQuery } from '../../../../shared/api/sharedQueries';
import { formatMoney } from '../../../../shared/format/money';
import { Banner } from '../../../../shared/ui/Banner';
import { copyText } from '../../../../shared/ui/copyText';

function SuspendedBanner(): ReactElement {
  const { t } = useTranslation('invoices');
  const { data: serviceInfo } = useQuery(getServiceInfoQuery(useApi()));

  function contactSupport(email: string): void {
    // openURL rejects on a phone without a mail app.
    openURL(`mailto:${email}`).catch(() => copyText(t('fields.email'), email));
  }

  return (
    <Banner
      tone="danger"
      icon="pause-circle"
      title={t('inbox.suspendedTitle')}
      message={t('inbox.suspendedMessage')}
      action={
        serviceInfo && { label: t('inbox.contactSupport'), onPress: () => contactSupport(serviceInfo.supportEmail) }
      }
    />
  );
}

/** States the next step when the company's status or balance keeps invoices from arriving or opening. */
export function CompanyBanner(): ReactElement | null {
  const { t } = useTranslation(['invoices', 'common']);
  const navigation = useNavigation();
  const { id: companyId, status, permissions, isBalanceLow, walletBalanceCents } = useActiveCompany();

  if (status === 'suspended') return <SuspendedBanner />;

  if (status === 'pending_registration') {
    const openRegistration = () => navigation.navigate('CompanyRegistration', { companyId });
    return (
      <Banner
        tone="info"
        icon="hourglass-outline"
        title={t('inbox.pendingTitle')}
        message={t(permissions.canManage ? 'inbox.pendingMessage' : 'inbox.pendingForMember')}
        action={permissions.canManage ? { label: t('common:actions.continue'), onPress: openRegistration } : undefined}
      />
    );
  }

  if (status === 'closed') {
    const openExport = () => navigation.navigate('Export', { companyId, isEverything: true });
    return (
      <Banner
        tone="info"
        icon="archive-outline"
        title={t('inbox.closedTitle')}
        message={t('inbox.closedMessage')}
        action={{ label: t('inbox.exportAll'), onPress: openExport }}
      />
    );
  }

  if (!isBalanceLow) return null;
  const openTopUp = () => navigation.navigate('TopUpAmount');
  return (
    <Banner
      tone="warning"
      icon="wallet"
      message={t('inbox.lowBalance', { balance: formatMoney(walletBalanceCents) })}
      action={permissions.canTopUp ? { label: t('inbox.topUp'), onPress: openTopUp } : undefined}
    />
  );
}
