import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { FilterChip } from '../../../shared/ui/FilterChip';
import { FormTextField } from '../../../shared/ui/FormTextField';
import { HeaderBar } from '../../../shared/ui/HeaderBar';
import { IconButton } from '../../../shared/ui/IconButton';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { showSubmitError } from '../../../shared/ui/showSubmitError';
import { Text } from '../../../shared/ui/Text';
import { useCreateTopUp } from '../api/topUpMutations';
import { TopUpPreview } from '../components/TopUpPreview';
import { TopUpRow } from '../components/TopUpRow';
import { useLatestTopUps } from '../hooks/useLatestTopUps';
import { isTopUpInProgress } from '../topUpStatus';
import { createTopUpSchema } from '../walletForms';

const PRESET_EUROS = [10, 20, 50, 100];
const DEFAULT_EUROS = 20;

export function TopUpAmountScreen({ navigation }: RootScreenProps<'TopUpAmount'>): ReactElement {
  const { t } = useTranslation('wallet');
  const company = useActiveCompany();
  const topUpsInProgress = useLatestTopUps(company.id).filter(isTopUpInProgress);
  const creation = useCreateTopUp(company.id);
  const schema = createTopUpSchema(t);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amountCents: String(DEFAULT_EUROS) },
    mode: 'onTouched',
  });
  const validAmountCents = schema.safeParse(useWatch({ control: form.control })).data?.amountCents;

  const submitAmount = form.handleSubmit(({ amountCents }) =>
    creation.mutate(amountCents, {
      onSuccess: ({ id: topUpId }) => navigation.replace('TopUpPayment', { topUpId }),
      onError: (error) => showSubmitError(form, error),
    }),
  );

  const historyButton = (
    <IconButton icon="list-outline" label={t('history.title')} onPress={() => navigation.navigate('TopUpHistory')} />
  );

  return (
    <Screen
      header={<HeaderBar title={t('amount.title')} subtitle={company.name} actions={historyButton} />}
      footer={
        <Button
          size="large"
          label={t('amount.submit')}
          isLoading={creation.isPending}
          onPress={() => void submitAmount()}
        />
      }
    >
      <Card variant="panel" className="gap-2 p-4 pb-3">
        <FormTextField
          control={form.control}
          name="amountCents"
          size="large"
          label={t('amount.label')}
          hint={t('amount.hint')}
          suffix="€"
          inputMode="numeric"
          selectTextOnFocus
          onSubmitEditing={() => void submitAmount()}
        />
        <View role="radiogroup" aria-label={t('amount.presets')} className="flex-row flex-wrap gap-x-2">
          {PRESET_EUROS.map((euros) => (
            <FilterChip
              key={euros}
              label={`${euros}\u00a0€`}
              isSelected={validAmountCents === euros * 100}
              onPress={() => form.setValue('amountCents', String(euros), { shouldValidate: true })}
            />
          ))}
        </View>
      </Card>
      {validAmountCents !== undefined && <TopUpPreview companyId={company.id} amountCents={validAmountCents} />}
      {topUpsInProgress.length > 0 && creation.isIdle && (
        <RowGroup label={t('amount.inProgress')}>
          {topUpsInProgress.map((topUp) => (
            <TopUpRow key={topUp.id} topUp={topUp} />
          ))}
        </RowGroup>
      )}
      <Text variant="caption" className="px-4 text-center">
        {t('amount.footnote')}
      </Text>
    </Screen>
  );
}
