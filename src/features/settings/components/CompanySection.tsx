import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanyPicker } from '../../../providers/active-company/useCompanyPicker';
import type { Schemas } from '../../../shared/api/schemas';
import { formatIco } from '../../../shared/format/identifiers';
import { Avatar } from '../../../shared/ui/Avatar';
import { CopyRow } from '../../../shared/ui/CopyRow';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Text } from '../../../shared/ui/Text';

export function CompanySection({ company }: { company: Schemas['Company'] }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const { openCompanyPicker } = useCompanyPicker();
  const { id: companyId, name, status } = company;

  return (
    <RowGroup label={t('company.title')}>
      <Row
        title={name}
        description={t(`common:roles.${company.role}`)}
        aria-label={t('common:actions.switchCompany', { name })}
        leading={<Avatar name={name} tone="primary" shape="square" />}
        trailing={
          <Text variant="label" color="link">
            {t('company.switch')}
          </Text>
        }
        onPress={openCompanyPicker}
      />
      <CopyRow label={t('company.peppolId')} value={company.peppolId} />
      <CopyRow label={t('company.ico')} value={formatIco(company.ico)} copyValue={company.ico} />
      {status === 'pending_registration' ? (
        <Row
          title={t('company.registration')}
          description={t('company.registrationDescription')}
          leading={<IconTile icon="flag-outline" tone="warning" />}
          onPress={() => navigation.navigate('CompanyRegistration', { companyId })}
        />
      ) : (
        <Row
          title={t('company.export')}
          description={t('company.exportDescription')}
          leading={<IconTile icon="download-outline" tone="success" />}
          onPress={() => navigation.navigate('Export', { companyId, isEverything: status === 'closed' })}
        />
      )}
    </RowGroup>
  );
}
