import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import { useApi } from '../../../providers/session/useSession';
import { getUserQuery } from '../../../shared/api/sharedQueries';
import { HeaderCard } from '../../../shared/ui/HeaderCard';
import { Screen } from '../../../shared/ui/Screen';
import { AccountSection } from '../components/AccountSection';
import { AccountSummary } from '../components/AccountSummary';
import { AppSection } from '../components/AppSection';
import { CompanySection } from '../components/CompanySection';
import { NotificationSection } from '../components/NotificationSection';
import { VersionLine } from '../components/VersionLine';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const company = useActiveCompany();
  // The user is loaded before the navigator mounts, so this screen has no loading or error state.
  const user = useQuery(getUserQuery(useApi())).data;

  return (
    <Screen>
      <HeaderCard title={t('tabs.settings')}>{user && <AccountSummary user={user} />}</HeaderCard>
      <CompanySection company={company} />
      {user && <NotificationSection user={user} />}
      <AppSection />
      <AccountSection hasRelayEmail={user?.hasRelayEmail ?? false} company={company} />
      <VersionLine />
    </Screen>
  );
}
