import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCompanySelection } from '../../../providers/active-company/useActiveCompany';
import { useApi } from '../../../providers/session/useSession';
import { getServiceInfoQuery } from '../../../shared/api/sharedQueries';
import { formatMoney } from '../../../shared/format/money';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { HeaderBar } from '../../../shared/ui/HeaderBar';
import { InfoRow } from '../../../shared/ui/InfoRow';
import { Screen } from '../../../shared/ui/Screen';
import { showSubmitError } from '../../../shared/ui/showSubmitError';
import { useDiscardConfirmation } from '../../../shared/ui/useDiscardConfirmation';
import { useSaveCompany } from '../api/companyMutations';
import { createCompanySchema } from '../companyForm';
import { CompanyFields } from '../components/CompanyFields';

export function CompanySetupScreen({ navigation, route }: RootScreenProps<'CompanySetup'>): ReactElement {
  const { t } = useTranslation('companies');
  const companyId = route.params?.companyId;
  const company = useCompanySelection().companies.find(({ id }) => id === companyId);
  const serviceInfo = useQuery(getServiceInfoQuery(useApi())).data;
  const feeCents = company?.feeCents ?? serviceInfo?.feeCents;
  const { mutate: saveCompany, data: savedCompany, isPending } = useSaveCompany(companyId);

  const { name = '', ico = '', dic = '', peppolId = '' } = company ?? {};
  const form = useForm({
    resolver: zodResolver(createCompanySchema(t)),
    mode: 'onTouched',
    defaultValues: { name, ico, dic, peppolId },
  });
  const { isDirty, isValid } = form.formState;
  useDiscardConfirmation(isDirty && !savedCompany);

  // In an effect, so that the discard confirmation is already off when the screen is removed.
  useEffect(() => {
    if (savedCompany) navigation.popTo('CompanyRegistration', { companyId: savedCompany.id });
  }, [savedCompany, navigation]);

  function submitForm(): void {
    if (isPending) return;
    void form.handleSubmit((values) => saveCompany(values, { onError: (error) => showSubmitError(form, error) }))();
  }

  return (
    <Screen
      header={<HeaderBar title={companyId ? t('setup.editTitle') : t('setup.title')} subtitle={t('setup.subtitle')} />}
      footer={
        <Button size="large" label={t('setup.save')} disabled={!isValid} isLoading={isPending} onPress={submitForm} />
      }
    >
      <CompanyFields form={form} onSubmit={submitForm} />
      {feeCents !== undefined && (
        <Card>
          <InfoRow
            icon="wallet-outline"
            tone="tint"
            title={t('setup.feeTitle', { fee: formatMoney(feeCents) })}
            text={t('setup.feeText')}
          />
        </Card>
      )}
    </Screen>
  );
}
