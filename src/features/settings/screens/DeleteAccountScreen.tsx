import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../providers/session/useSession';
import { getCompaniesQuery } from '../../../shared/api/sharedQueries';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { HeaderBar } from '../../../shared/ui/HeaderBar';
import { InfoRow } from '../../../shared/ui/InfoRow';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useDeleteAccount } from '../api/settingsMutations';
import { FinalExports } from '../components/FinalExports';
import { OwnerCandidateList } from '../components/OwnerCandidateList';
import { SoleOwnerCard } from '../components/SoleOwnerCard';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const deletion = useDeleteAccount();
  const companies = useQuery({ ...getCompaniesQuery(useApi()), refetchOnMount: 'always' }).data?.items ?? [];
  const [transferCompanyId, setTransferCompanyId] = useState<string | null>(null);
  const closeSheet = (): void => setTransferCompanyId(null);

  const blockingCompanies = companies.filter(({ isSoleOwner, status }) => isSoleOwner && status !== 'closed');
  const exportableCompanies = companies.filter(({ status }) => status !== 'pending_registration');
  const isBlocked = blockingCompanies.length > 0;

  async function deleteAccount(): Promise<void> {
    const hasClosedCompany = companies.some(({ status }) => status === 'closed');
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t(hasClosedCompany ? 'deletion.confirmExported' : 'deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      header={<HeaderBar title={t('deletion.title')} />}
      footer={
        <>
          {isBlocked && (
            <Text variant="caption" className="text-center">
              {t('deletion.blocked')}
            </Text>
          )}
          <Button
            size="large"
            variant="destructive"
            label={t('deletion.action')}
            disabled={isBlocked}
            isLoading={deletion.isPending}
            onPress={() => void deleteAccount()}
          />
        </>
      }
    >
      <Card>
        <InfoRow icon="trash-outline" tone="danger" title={t('deletion.heading')} text={t('deletion.text')} />
      </Card>
      {isBlocked && <SectionLabel label={t('deletion.companiesTitle')} />}
      {blockingCompanies.map((company) => (
        <SoleOwnerCard
          key={company.id}
          company={company}
          onTransferOwnership={() => setTransferCompanyId(company.id)}
        />
      ))}
      {!isBlocked && exportableCompanies.length > 0 && <FinalExports companies={exportableCompanies} />}
      <Sheet isOpen={transferCompanyId !== null} onClose={closeSheet} title={t('deletion.newOwner')}>
        {transferCompanyId !== null && <OwnerCandidateList companyId={transferCompanyId} onPromoted={closeSheet} />}
      </Sheet>
    </Screen>
  );
}
