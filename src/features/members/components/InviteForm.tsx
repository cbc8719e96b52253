import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { createEmailSchema } from '../../../shared/format/emailSchema';
import { getErrorMessage } from '../../../shared/format/errorMessage';
import { Button } from '../../../shared/ui/Button';
import { FormTextField } from '../../../shared/ui/FormTextField';
import { showToast } from '../../../shared/ui/toastStore';
import { useCreateInvite } from '../api/memberMutations';
import { RoleOptions } from './RoleOptions';

const INVITE_ROLES = ['operator', 'processor'] as const;

interface InviteFormProps {
  companyId: string;
  onSent: () => void;
}

export function InviteForm({ companyId, onSent }: InviteFormProps): ReactElement {
  const { t } = useTranslation('members');
  const creation = useCreateInvite(companyId);
  const schema = z.object({ email: createEmailSchema(t('invite.invalidEmail')), role: z.enum(INVITE_ROLES) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: '', role: 'operator' as const } });

  const sendInvite = form.handleSubmit((invite) =>
    creation.mutate(invite, {
      onSuccess: () => {
        showToast({ message: t('invite.sent', { email: invite.email }), tone: 'success' });
        onSent();
      },
      onError: (error) => form.setError('email', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('invite.email')}
        hint={t('invite.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleOptions roles={INVITE_ROLES} value={field.value} onChange={field.onChange} />}
      />
      <Button
        icon="paper-plane"
        label={t('invite.send')}
        isLoading={creation.isPending}
        onPress={() => void sendInvite()}
      />
    </>
  );
}
