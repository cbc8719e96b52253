import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { Button } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { showErrorToast } from '../../../shared/ui/toastStore';
import { useRequestReview } from '../api/companyMutations';
import { OwnershipProof } from './OwnershipProof';
import { SupportRequest } from './SupportRequest';

export function ManualReview({ company }: { company: Schemas['Company'] }): ReactElement {
  const { t } = useTranslation('companies');
  const review = useRequestReview(company.id);
  const [isUsingCode, setIsUsingCode] = useState(false);
  const hasOfficialEmail = company.maskedOfficialEmail !== null;

  if (isUsingCode) return <OwnershipProof company={company} onReviewRequested={() => setIsUsingCode(false)} />;

  // Without an official address the server starts at this step, before support knows of the company.
  if (!hasOfficialEmail && !review.isSuccess) {
    return (
      <>
        <Text color="secondary">{t('registration.proof.noAddress')}</Text>
        <Button
          label={t('registration.proof.reviewConfirm')}
          isLoading={review.isPending}
          onPress={() => review.mutate(undefined, { onError: showErrorToast })}
        />
      </>
    );
  }

  return (
    <>
      <SupportRequest text={t('registration.proof.inReview')} dic={company.dic} />
      {hasOfficialEmail && (
        <Button
          variant="link"
          size="small"
          label={t('registration.proof.useCode')}
          onPress={() => setIsUsingCode(true)}
        />
      )}
    </>
  );
}
