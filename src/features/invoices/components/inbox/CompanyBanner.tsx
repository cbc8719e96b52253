import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveCompany } from '../../../../providers/active-company/useActiveCompany';
import { formatMoney } from '../../../../shared/format/money';
import { Banner } from '../../../../shared/ui/Banner';

/** States the next step when the company's status or balance keeps invoices from arriving or opening. */
export function CompanyBanner(): ReactElement | null {
  const { t } = useTranslation(['invoices', 'common']);
  const navigation = useNavigation();
  const { id: companyId, status, permissions, isBalanceLow, walletBalanceCents } = useActiveCompany();

  const openRegistration = () => navigation.navigate('CompanyRegistration', { companyId });

  if (status === 'suspended') {
    return (
      <Banner
        tone="danger"
        icon="pause-circle"
        title={t('inbox.suspendedTitle')}
        message={t('inbox.suspendedMessage')}
        action={{ label: t('inbox.contactSupport'), onPress: openRegistration }}
      />
    );
  }

  if (status === 'pending_registration') {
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
