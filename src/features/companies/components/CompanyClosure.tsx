import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../providers/session/useSession';
import { getMembersQuery } from '../../../shared/api/memberRequests';
import type { Schemas } from '../../../shared/api/schemas';
import { Button } from '../../../shared/ui/Button';
import { HeaderBar } from '../../../shared/ui/HeaderBar';
import { QueryState } from '../../../shared/ui/QueryState';
import { Screen } from '../../../shared/ui/Screen';
import { showErrorToast, showToast } from '../../../shared/ui/toastStore';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useDeleteCompany } from '../api/companyMutations';
import { ClosureConsequences } from './ClosureConsequences';

export function CompanyClosure({ company }: { company: Schemas['Company'] }): ReactElement {
  const { t } = useTranslation('companies');
  const confirm = useConfirm();
  const membersQuery = useQuery({ ...getMembersQuery(useApi(), company.id), refetchOnMount: 'always' });
  const deletion = useDeleteCompany(company.id);
  const action = company.permissions.canRemove ? 'remove' : 'close';

  async function deleteCompany(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${action}.confirmTitle`),
      message: t(`${action}.confirmMessage`, { name: company.name }),
      confirmLabel: t(`${action}.confirm`),
      cancelLabel: t('close.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The callbacks of mutate would not run, because this component unmounts when the company changes.
    await deletion
      .mutateAsync()
      .then(() => showToast({ message: t(`${action}.done`), tone: 'success' }), showErrorToast);
  }

  return (
    <Screen
      header={<HeaderBar title={t(`${action}.title`)} subtitle={company.name} />}
      footer={
        membersQuery.data && (
          <Button
            size="large"
            variant="destructive"
            label={t(`${action}.title`)}
            isLoading={deletion.isPending}
            onPress={() => void deleteCompany()}
          />
        )
      }
    >
      <QueryState query={membersQuery}>
        {({ items }) => <ClosureConsequences company={company} members={items} />}
      </QueryState>
    </Screen>
  );
}
