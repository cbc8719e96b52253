import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CompanyHeaderCard } from '../../../../providers/active-company/CompanyHeaderCard';
import { useActiveCompany } from '../../../../providers/active-company/useActiveCompany';
import { useCompanyRefresh } from '../../../../shared/api/useCompanyRefresh';
import { copyText } from '../../../../shared/ui/copyText';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { Icon } from '../../../../shared/ui/Icon';
import { Screen } from '../../../../shared/ui/Screen';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { CompanyBanner } from './CompanyBanner';

/** The Inbox of a company that has never received an invoice. */
export function EmptyInbox(): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const { id, peppolId } = useActiveCompany();
  const label = t('inbox.peppolId');

  return (
    <Screen {...useCompanyRefresh(id)}>
      <CompanyHeaderCard title={t('inbox.title')} />
      <CompanyBanner />
      <EmptyState icon="file-tray-outline" title={t('empty.all.title')} description={t('empty.all.description')}>
        <Touchable
          aria-label={`${t('common:actions.copy', { label })} ${peppolId}`}
          onPress={() => copyText(label, peppolId)}
          className="flex-row items-center gap-3 self-stretch rounded-2xl border border-border bg-background px-4 py-3"
        >
          <View className="flex-1">
            <Text variant="overline" color="caption">
              {label}
            </Text>
            <Text variant="subheading">{peppolId}</Text>
          </View>
          <Icon name="copy-outline" color="link" />
        </Touchable>
      </EmptyState>
    </Screen>
  );
}
