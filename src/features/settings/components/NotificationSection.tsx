import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanySelection } from '../../../providers/active-company/useActiveCompany';
import { usePushPermission } from '../../../providers/push/usePushPermission';
import { useServices } from '../../../providers/services/useServices';
import type { Schemas } from '../../../shared/api/schemas';
import { Banner } from '../../../shared/ui/Banner';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import { CompanyNotificationSwitch } from './CompanyNotificationSwitch';
import { NotificationSwitch } from './NotificationSwitch';

export function NotificationSection({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation('settings');
  const { push } = useServices();
  const { permission } = usePushPermission();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const companies = useCompanySelection().companies.filter(({ status }) => status !== 'closed');
  const enabledCount = companies.filter(({ notificationsEnabled }) => notificationsEnabled).length;
  // Reminders go to owners and operators only.
  const canReceiveReminders = companies.some(({ role }) => role !== 'processor');

  return (
    <>
      <RowGroup label={t('notifications.title')}>
        <NotificationSwitch setting="invoiceNotificationsEnabled" isEnabled={user.invoiceNotificationsEnabled} />
        {canReceiveReminders && (
          <NotificationSwitch setting="reminderNotificationsEnabled" isEnabled={user.reminderNotificationsEnabled} />
        )}
        {(companies.length > 1 || enabledCount < companies.length) && (
          <Row
            title={t('notifications.byCompany')}
            description={t('notifications.enabledCount', { enabledCount, companyCount: companies.length })}
            leading={<IconTile icon="business-outline" />}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon="notifications-off"
          title={t('notifications.deniedTitle')}
          message={t('notifications.deniedMessage')}
          action={{ label: t('notifications.openSystemSettings'), onPress: () => void push.openSystemSettings() }}
        />
      )}
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('notifications.byCompany')}>
        <Text color="secondary">{t('notifications.byCompanyDescription')}</Text>
        <RowGroup>
          {companies.map((company) => (
            <CompanyNotificationSwitch key={company.id} company={company} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
