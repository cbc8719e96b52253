import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyHeaderCard } from '../../../providers/active-company/CompanyHeaderCard';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import { Button } from '../../../shared/ui/Button';
import { QueryState } from '../../../shared/ui/QueryState';
import { Screen } from '../../../shared/ui/Screen';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import { usePullToRefresh } from '../../../shared/ui/usePullToRefresh';
import { useMembersAndInvites } from '../api/useMembersAndInvites';
import { InviteForm } from '../components/InviteForm';
import { InviteList } from '../components/InviteList';
import { MemberList } from '../components/MemberList';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const { id: companyId } = useActiveCompany();
  const query = useMembersAndInvites(companyId);
  const refreshProps = usePullToRefresh(query.refetch);
  const [isInviting, setIsInviting] = useState(false);
  const closeSheet = (): void => setIsInviting(false);

  return (
    <Screen {...refreshProps}>
      <CompanyHeaderCard title={t('common:tabs.members')}>
        <Text color="secondary">{t('introduction')}</Text>
        <Button icon="person-add" label={t('invite.action')} onPress={() => setIsInviting(true)} />
      </CompanyHeaderCard>
      <QueryState query={query}>
        {({ members, invites }) => (
          <>
            <MemberList companyId={companyId} members={members} />
            <InviteList invites={invites} />
          </>
        )}
      </QueryState>
      <Sheet isOpen={isInviting} onClose={closeSheet} title={t('invite.title')}>
        <InviteForm companyId={companyId} onSent={closeSheet} />
      </Sheet>
    </Screen>
  );
}
