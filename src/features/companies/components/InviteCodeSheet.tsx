import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { getErrorMessage } from '../../../shared/format/errorMessage';
import { Button } from '../../../shared/ui/Button';
import { FormTextField } from '../../../shared/ui/FormTextField';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import { showToast } from '../../../shared/ui/toastStore';
import { useAcceptInvite } from '../api/companyMutations';

const INVITE_CODE_LENGTH = 8;

function normalizeInviteCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

function InviteCodeForm({ onAccepted }: { onAccepted: () => void }): ReactElement {
  const { t } = useTranslation('companies');
  const acceptance = useAcceptInvite();
  const schema = z.object({
    code: z
      .string()
      .transform(normalizeInviteCode)
      .pipe(z.string().length(INVITE_CODE_LENGTH, t('invite.codeLengthError'))),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } });

  const submitCode = form.handleSubmit(({ code }) =>
    acceptance.mutate(code, {
      onSuccess: () => {
        showToast({ message: t('invite.accepted'), tone: 'success' });
        onAccepted();
      },
      onError: (error) => form.setError('code', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <Text color="secondary">{t('invite.codeDescription')}</Text>
      <FormTextField
        control={form.control}
        name="code"
        size="large"
        label={t('invite.codeLabel')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={() => void submitCode()}
        style={{ letterSpacing: 3 }}
      />
      <Button label={t('invite.join')} isLoading={acceptance.isPending} onPress={() => void submitCode()} />
    </>
  );
}

export function InviteCodeSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('companies');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('invite.enterCode')}>
      <InviteCodeForm onAccepted={onClose} />
    </Sheet>
  );
}
