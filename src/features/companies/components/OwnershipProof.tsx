import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';
import type { Schemas } from '../../../shared/api/schemas';
import { getErrorMessage } from '../../../shared/format/errorMessage';
import { Button } from '../../../shared/ui/Button';
import { CodeField } from '../../../shared/ui/CodeField';
import { Spinner } from '../../../shared/ui/Spinner';
import { Text } from '../../../shared/ui/Text';
import { showErrorToast } from '../../../shared/ui/toastStore';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useCountdown } from '../../../shared/ui/useCountdown';
import { useRequestReview, useSendRegistrationCode, useVerifyRegistrationCode } from '../api/companyMutations';

interface OwnershipProofProps {
  company: Schemas['Company'];
  onReviewRequested?: () => void;
}

export function OwnershipProof({ company, onReviewRequested }: OwnershipProofProps): ReactElement {
  const { t } = useTranslation('companies');
  const confirm = useConfirm();
  const sending = useSendRegistrationCode(company.id);
  const verification = useVerifyRegistrationCode(company.id);
  const review = useRequestReview(company.id);
  const { remainingSeconds, remainingTime, startCountdown } = useCountdown();
  const [hasCode, setHasCode] = useState(false);
  const codeFieldRef = useRef<OtpInputRef>(null);
  const email = company.maskedOfficialEmail ?? '';

  function sendCode(): void {
    sending.mutate(undefined, {
      onSuccess: (resendAfterSeconds) => {
        verification.reset();
        setHasCode(true);
        startCountdown(resendAfterSeconds);
      },
      onError: showErrorToast,
    });
  }

  async function requestReview(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('registration.proof.reviewTitle'),
      message: t('registration.proof.reviewMessage'),
      confirmLabel: t('registration.proof.reviewConfirm'),
    });
    if (isConfirmed) review.mutate(undefined, { onSuccess: onReviewRequested, onError: showErrorToast });
  }

  const resendLabel =
    remainingSeconds > 0 ? t('registration.proof.resendIn', { remainingTime }) : t('registration.proof.resend');

  return (
    <>
      <Text color="secondary">
        {t(hasCode ? 'registration.proof.enterCode' : 'registration.proof.text', { email })}
      </Text>
      {hasCode ? (
        <>
          <CodeField
            ref={codeFieldRef}
            label={t('registration.proof.codeLabel')}
            error={verification.error ? getErrorMessage(verification.error) : undefined}
            onFilled={(code) => {
              if (!verification.isPending) verification.mutate(code, { onError: () => codeFieldRef.current?.clear() });
            }}
          />
          {verification.isPending && <Spinner />}
          <Button
            variant="outline"
            label={resendLabel}
            disabled={remainingSeconds > 0}
            isLoading={sending.isPending}
            onPress={sendCode}
          />
        </>
      ) : (
        <>
          <Button icon="mail" label={t('registration.proof.send')} isLoading={sending.isPending} onPress={sendCode} />
          <Button variant="outline" label={t('registration.proof.hasCode')} onPress={() => setHasCode(true)} />
        </>
      )}
      <Button
        variant="link"
        size="small"
        label={t('registration.proof.noAccess')}
        isLoading={review.isPending}
        onPress={() => void requestReview()}
      />
    </>
  );
}
