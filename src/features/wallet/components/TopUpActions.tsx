import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { Button } from '../../../shared/ui/Button';
import { useOpenBankApp } from '../hooks/useOpenBankApp';
import { canReportPayment, isTopUpPayable } from '../topUpStatus';

interface TopUpActionsProps {
  topUp: Schemas['TopUp'];
  canTopUp: boolean;
}

export function TopUpActions({ topUp, canTopUp }: TopUpActionsProps): ReactElement {
  const { t } = useTranslation(['wallet', 'common']);
  const navigation = useNavigation();
  const bankAppOpening = useOpenBankApp(topUp);

  return (
    <>
      {canTopUp && isTopUpPayable(topUp) ? (
        <Button
          size="large"
          label={t('payment.openBankApp')}
          trailingIcon="open-outline"
          isLoading={bankAppOpening.isPending}
          onPress={bankAppOpening.mutate}
        />
      ) : (
        <Button size="large" label={t('common:actions.done')} onPress={navigation.goBack} />
      )}
      {canTopUp && canReportPayment(topUp) && (
        <Button
          variant="link"
          size="small"
          label={topUp.claim?.status === 'open' ? t('claim.edit') : t('claim.title')}
          onPress={() => navigation.navigate('PaymentClaim', { topUpId: topUp.id })}
          className="-my-1"
        />
      )}
    </>
  );
}
