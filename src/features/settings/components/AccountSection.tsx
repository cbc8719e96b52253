import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { useSignOut } from '../hooks/useSignOut';
import { LeaveCompanyRow } from './LeaveCompanyRow';

interface AccountSectionProps {
  hasRelayEmail: boolean;
  company: Schemas['Company'] | null;
}

export function AccountSection({ hasRelayEmail, company }: AccountSectionProps): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const signOut = useSignOut();

  return (
    <RowGroup label={t('account')}>
      {hasRelayEmail && (
        <Row
          title={t('addEmail')}
          description={t('addEmailDescription')}
          leading={<IconTile icon="at" tone="info" />}
          onPress={() => navigation.navigate('AddEmail')}
        />
      )}
      <Row title={t('signOut.action')} leading={<IconTile icon="log-out-outline" />} onPress={() => void signOut()} />
      {company && company.status !== 'closed' && <LeaveCompanyRow company={company} />}
      {company?.permissions.canManage && (
        <Row
          title={t(company.permissions.canRemove ? 'company.remove' : 'company.close')}
          titleColor="on-danger"
          leading={<IconTile icon="archive-outline" tone="danger" />}
          onPress={() => navigation.navigate('CloseCompany', { companyId: company.id })}
        />
      )}
      <Row
        title={t('deletion.title')}
        titleColor="on-danger"
        leading={<IconTile icon="trash-outline" tone="danger" />}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
