import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';

/** Offers the full export of each company before the user loses access to it. */
export function FinalExports({ companies }: { companies: Schemas['Company'][] }): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  return (
    <>
      <SectionLabel label={t('deletion.exportTitle')} />
      <Text color="secondary" className="-mt-1 px-1">
        {t('deletion.exportText')}
      </Text>
      <RowGroup>
        {companies.map(({ id: companyId, name, status }) => (
          <Row
            key={companyId}
            title={name}
            description={t(status === 'closed' ? 'deletion.exportClosed' : 'deletion.exportEverything')}
            leading={<IconTile icon="download-outline" tone={status === 'closed' ? 'warning' : 'neutral'} />}
            onPress={() => navigation.navigate('Export', { companyId, isEverything: true })}
          />
        ))}
      </RowGroup>
    </>
  );
}
