import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../providers/services/useServices';
import type { Schemas } from '../../../shared/api/schemas';
import { getLocalDate, getToday } from '../../../shared/format/dates';
import { formatInputAmount, formatMoney } from '../../../shared/format/money';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { DateField } from '../../../shared/ui/DateField';
import { FormTextField } from '../../../shared/ui/FormTextField';
import { InfoRow } from '../../../shared/ui/InfoRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { showSubmitError } from '../../../shared/ui/showSubmitError';
import { showToast } from '../../../shared/ui/toastStore';
import { useDiscardConfirmation } from '../../../shared/ui/useDiscardConfirmation';
import { ValueRow } from '../../../shared/ui/ValueRow';
import { useCreateClaim } from '../api/topUpMutations';
import { createClaimSchema } from '../walletForms';

interface ClaimFormProps {
  topUp: Schemas['TopUp'];
  header: ReactElement;
}

export function ClaimForm({ topUp, header }: ClaimFormProps): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const { DatePicker } = useServices();
  const creation = useCreateClaim(topUp);
  const { paidOn, amountCents } = topUp.claim ?? { ...topUp, paidOn: getLocalDate(topUp.createdAt) };
  const form = useForm({
    resolver: zodResolver(createClaimSchema(t)),
    defaultValues: { paidOn, amountCents: formatInputAmount(amountCents) },
    mode: 'onTouched',
  });
  useDiscardConfirmation(form.formState.isDirty && !creation.isSuccess);

  // The screen can close only after the render that turns the discard confirmation off.
  useEffect(() => {
    if (creation.isSuccess) navigation.goBack();
  }, [creation.isSuccess, navigation]);

  const submitClaim = form.handleSubmit((report) =>
    creation.mutate(report, {
      onSuccess: ({ status }) => showToast({ message: t(`claim.${status}.toast`), tone: 'success' }),
      onError: (error) => showSubmitError(form, error),
    }),
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          size="large"
          label={t('claim.submit')}
          isLoading={creation.isPending}
          onPress={() => void submitClaim()}
        />
      }
    >
      <Card variant="panel" className="gap-4 p-4">
        <Controller
          control={form.control}
          name="paidOn"
          render={({ field, fieldState }) => (
            <DateField
              DatePicker={DatePicker}
              label={t('claim.paidOn')}
              value={field.value}
              maximumDate={getToday()}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={form.control}
          name="amountCents"
          label={t('claim.amount')}
          hint={t('claim.amountHint')}
          suffix="€"
          inputMode="decimal"
          selectTextOnFocus
        />
      </Card>
      <RowGroup>
        <InfoRow icon="search" tone="info" title={t('claim.explanationTitle')} text={t('claim.explanation')} />
        <ValueRow label={t('transactions.topup.title')} value={formatMoney(topUp.amountCents)} />
        <ValueRow label={t('payment.variableSymbol')} value={topUp.variableSymbol} />
      </RowGroup>
    </Screen>
  );
}
