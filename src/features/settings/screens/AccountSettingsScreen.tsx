import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../providers/session/useSession';
import { getUserQuery } from '../../../shared/api/sharedQueries';
import { Card } from '../../../shared/ui/Card';
import { HeaderBar } from '../../../shared/ui/HeaderBar';
import { Screen } from '../../../shared/ui/Screen';
import { AccountSection } from '../components/AccountSection';
import { AccountSummary } from '../components/AccountSummary';
import { AppSection } from '../components/AppSection';
import { VersionLine } from '../components/VersionLine';

/** The settings of a user who has no active company, and therefore no tabs. */
export function AccountSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useQuery(getUserQuery(useApi())).data;

  return (
    <Screen header={<HeaderBar title={t('tabs.settings')} />}>
      {user && (
        <Card className="p-4">
          <AccountSummary user={user} />
        </Card>
      )}
      <AppSection />
      <AccountSection hasRelayEmail={user?.hasRelayEmail ?? false} company={null} />
      <VersionLine />
    </Screen>
  );
}
