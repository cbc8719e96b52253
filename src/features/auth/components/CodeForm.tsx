import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';
import { hasErrorStatus, isPermanentError } from '../../../shared/api/apiError';
import { getErrorMessage } from '../../../shared/format/errorMessage';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { CodeField } from '../../../shared/ui/CodeField';
import { Spinner } from '../../../shared/ui/Spinner';
import { Text } from '../../../shared/ui/Text';
import { showErrorToast, showToast } from '../../../shared/ui/toastStore';
import { useCountdown } from '../../../shared/ui/useCountdown';
import type { CodeDelivery } from '../api/authRequests';

interface CodeFormProps {
  resendAfterSeconds: number;
  verifyCode: (code: string) => Promise<void>;
  resendCode: () => Promise<CodeDelivery>;
}

function getRetryAfterSeconds(error: unknown): number | null {
  return hasErrorStatus(error, 429) ? error.retryAfterSeconds : null;
}

/** Submits the code as soon as its last digit is entered. */
export function CodeForm({ resendAfterSeconds, verifyCode, resendCode }: CodeFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const fieldRef = useRef<OtpInputRef>(null);
  const resendDelay = useCountdown(resendAfterSeconds);
  const lock = useCountdown();

  const verification = useMutation({
    mutationFn: (code: string) => verifyCode(code),
    onError: (error) => {
      const lockSeconds = getRetryAfterSeconds(error);
      if (lockSeconds) lock.startCountdown(lockSeconds);
      // After a connection failure the code may be right, so it stays for the retry.
      if (lockSeconds || isPermanentError(error)) fieldRef.current?.clear();
      if (isPermanentError(error)) fieldRef.current?.focus();
    },
  });

  const resending = useMutation({
    mutationFn: () => resendCode(),
    onSuccess: (delivery) => {
      resendDelay.startCountdown(delivery.resendAfterSeconds);
      verification.reset();
      fieldRef.current?.clear();
      showToast({ message: t('code.resent'), tone: 'success' });
    },
    onError: (error) => {
      resendDelay.startCountdown(getRetryAfterSeconds(error) ?? 0);
      showErrorToast(error);
    },
  });

  const isLocked = lock.remainingSeconds > 0;
  const error = getRetryAfterSeconds(verification.error) ? null : verification.error;

  function renderStatus(): ReactElement {
    if (verification.isPending) return <Spinner />;
    if (isLocked) {
      const message = t('code.locked', { time: lock.remainingTime });
      return <Banner tone="warning" icon="time-outline" message={message} />;
    }
    if (verification.isError && error && !isPermanentError(error)) {
      const retryVerification = () => verification.mutate(verification.variables);
      return <Button size="large" label={t('code.retry')} onPress={retryVerification} />;
    }
    if (resendDelay.remainingSeconds > 0) {
      return (
        <Text color="secondary" isTabular className="text-center">
          {t('code.resendIn', { time: resendDelay.remainingTime })}
        </Text>
      );
    }
    return (
      <Button variant="link" label={t('code.resend')} isLoading={resending.isPending} onPress={resending.mutate} />
    );
  }

  return (
    <>
      <CodeField
        ref={fieldRef}
        label={t('code.label')}
        disabled={isLocked}
        error={error ? getErrorMessage(error) : undefined}
        onChange={(code) => code !== '' && verification.isError && verification.reset()}
        onFilled={(code) => !verification.isPending && verification.mutate(code)}
      />
      <View className="min-h-12 justify-center">{renderStatus()}</View>
      <Text variant="caption" className="text-center">
        {t('code.spamHint')}
      </Text>
    </>
  );
}
