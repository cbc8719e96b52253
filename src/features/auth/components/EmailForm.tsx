import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { ApiError } from '../../../shared/api/apiError';
import { createEmailSchema } from '../../../shared/format/emailSchema';
import { getErrorMessage } from '../../../shared/format/errorMessage';
import { Button } from '../../../shared/ui/Button';
import { FormTextField } from '../../../shared/ui/FormTextField';

interface EmailFormProps {
  /** Receives the address trimmed and in lower case. A rejection is shown under the field. */
  onSubmit: (email: string) => Promise<void>;
}

export function EmailForm({ onSubmit }: EmailFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const schema = z.object({ email: createEmailSchema(t('email.invalid')) });
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(async ({ email }) => {
    try {
      await onSubmit(email);
    } catch (error) {
      const fieldMessage = error instanceof ApiError ? error.fieldErrors.email : undefined;
      setError('email', { message: fieldMessage ?? getErrorMessage(error) });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
      />
      <Button size="large" label={t('email.submit')} isLoading={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
