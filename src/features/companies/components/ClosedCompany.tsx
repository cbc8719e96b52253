import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { formatDate } from '../../../shared/format/dates';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { HeaderBar } from '../../../shared/ui/HeaderBar';
import { Screen } from '../../../shared/ui/Screen';

export function ClosedCompany({ company }: { company: Schemas['Company'] }): ReactElement {
  const { t } = useTranslation(['companies', 'common']);
  const navigation = useNavigation();
  const { id: companyId, exportAvailableUntil } = company;
  const description = exportAvailableUntil
    ? t('closed.exportText', { date: formatDate(exportAvailableUntil) })
    : t('closed.purgedText');

  return (
    <Screen
      header={<HeaderBar title={t('closed.title')} subtitle={company.name} />}
      footer={
        <>
          {exportAvailableUntil && (
            <Button
              size="large"
              icon="download-outline"
              label={t('closed.export')}
              onPress={() => navigation.navigate('Export', { companyId, isEverything: true })}
            />
          )}
          <Button size="large" variant="outline" label={t('common:actions.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <EmptyState icon="archive-outline" title={t('closed.heading')} description={description} />
    </Screen>
  );
}
