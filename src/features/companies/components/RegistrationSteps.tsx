import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { formatMoney } from '../../../shared/format/money';
import { Button } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { ManualReview } from './ManualReview';
import { OwnershipProof } from './OwnershipProof';
import { ProviderSelection } from './ProviderSelection';
import { RegistrationStep } from './RegistrationStep';

interface RegistrationStepsProps {
  company: Schemas['Company'];
  onTopUp: () => void;
}

export function RegistrationSteps({ company, onTopUp }: RegistrationStepsProps): ReactElement {
  const { t } = useTranslation('companies');
  const { registrationStep: step, permissions } = company;
  const isProviderSelected = step !== 'select_provider';
  const isOwnershipProven = step === null || step === 'activating';
  const isFunded = company.walletBalanceCents >= company.feeCents;

  return (
    <>
      <RegistrationStep
        stepNumber={1}
        title={t('registration.provider.title')}
        state={isProviderSelected ? 'done' : 'current'}
      >
        {!isProviderSelected && permissions.canManage && <ProviderSelection companyId={company.id} />}
      </RegistrationStep>
      <RegistrationStep
        stepNumber={2}
        title={t('registration.proof.title')}
        state={isOwnershipProven ? 'done' : isProviderSelected ? 'current' : 'upcoming'}
      >
        {step === 'verify_email' && permissions.canManage && <OwnershipProof company={company} />}
        {step === 'manual_review' && permissions.canManage && <ManualReview company={company} />}
      </RegistrationStep>
      <RegistrationStep
        stepNumber={3}
        title={t('registration.topUp.title')}
        state={isFunded ? 'done' : isOwnershipProven ? 'current' : 'upcoming'}
      >
        {!isFunded && (
          <Text color="secondary">{t('registration.topUp.text', { fee: formatMoney(company.feeCents) })}</Text>
        )}
        {!isFunded && permissions.canTopUp && (
          <Button
            variant={isOwnershipProven ? 'filled' : 'outline'}
            icon="add"
            label={t('registration.topUp.action')}
            onPress={onTopUp}
          />
        )}
      </RegistrationStep>
    </>
  );
}
