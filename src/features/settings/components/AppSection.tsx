import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../providers/session/useSession';
import { getServiceInfoQuery } from '../../../shared/api/sharedQueries';
import { IconTile } from '../../../shared/ui/IconTile';
import { composeEmail } from '../../../shared/ui/openLink';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { LanguageRow } from './LanguageRow';

export function AppSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const supportEmail = useQuery(getServiceInfoQuery(useApi())).data?.supportEmail;

  return (
    <RowGroup label={t('app')}>
      <LanguageRow />
      <Row
        title={t('privacy.title')}
        leading={<IconTile icon="shield-checkmark-outline" />}
        onPress={() => navigation.navigate('Privacy')}
      />
      {supportEmail !== undefined && (
        <Row
          title={t('support')}
          description={supportEmail}
          leading={<IconTile icon="help-buoy-outline" />}
          onPress={() => composeEmail(supportEmail, t('supportSubject'))}
        />
      )}
    </RowGroup>
  );
}
