import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { HeaderBar } from '../../../shared/ui/HeaderBar';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { useActivationPolling } from '../api/companyQueries';
import { RegistrationStatus } from '../components/RegistrationStatus';
import { RegistrationSteps } from '../components/RegistrationSteps';
import { useOpenCompany } from '../hooks/useOpenCompany';
import { useRouteCompany } from '../hooks/useRouteCompany';

export function CompanyRegistrationScreen({
  navigation,
  route,
}: RootScreenProps<'CompanyRegistration'>): ReactElement | null {
  const { t } = useTranslation('companies');
  const { companyId } = route.params;
  const company = useRouteCompany(companyId);
  const openCompany = useOpenCompany(companyId);
  useActivationPolling(companyId);
  if (!company) return null;

  const { status, registrationStep, permissions } = company;
  const isPending = status === 'pending_registration';
  const hasSteps = status === 'active' || (isPending && registrationStep !== 'already_registered');
  const isEditable = isPending && permissions.canManage && registrationStep !== 'activating';

  return (
    <Screen
      header={<HeaderBar title={t('registration.title')} subtitle={company.name} />}
      footer={
        status === 'active' && (
          <Button
            size="large"
            variant={company.walletBalanceCents >= company.feeCents ? 'filled' : 'outline'}
            label={t('registration.openInbox')}
            onPress={() => openCompany('inbox')}
          />
        )
      }
    >
      <RegistrationStatus company={company} />
      {hasSteps && <RegistrationSteps company={company} onTopUp={() => openCompany('topUp')} />}
      {isEditable && (
        <RowGroup label={t('registration.mistake')}>
          <Row
            title={t('setup.editTitle')}
            leading={<IconTile icon="create-outline" />}
            onPress={() => navigation.navigate('CompanySetup', { companyId })}
          />
          <Row
            title={t(permissions.canRemove ? 'remove.title' : 'close.title')}
            titleColor="on-danger"
            leading={<IconTile icon="trash-outline" tone="danger" />}
            onPress={() => navigation.navigate('CloseCompany', { companyId })}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
