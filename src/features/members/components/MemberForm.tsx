import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { Button } from '../../../shared/ui/Button';
import { showErrorToast, showToast } from '../../../shared/ui/toastStore';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useChangeRole, useRemoveMember } from '../api/memberMutations';
import { RoleOptions } from './RoleOptions';

const MEMBER_ROLES = ['owner', 'operator', 'processor'] as const;

interface MemberFormProps {
  companyId: string;
  member: Schemas['Member'];
  onDone: () => void;
}

export function MemberForm({ companyId, member, onDone }: MemberFormProps): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const confirm = useConfirm();
  const roleChange = useChangeRole(companyId);
  const removal = useRemoveMember(companyId);
  const [role, setRole] = useState(member.role);
  const { userId, email } = member;

  function reportSuccess(message: string): void {
    showToast({ message, tone: 'success' });
    onDone();
  }

  async function saveRole(): Promise<void> {
    const isConfirmed =
      role !== 'owner' ||
      (await confirm({
        title: t('common:promotion.title'),
        message: t('common:promotion.message', { email }),
        confirmLabel: t('common:promotion.confirm'),
      }));
    if (!isConfirmed) return;
    roleChange.mutate({ userId, role }, { onSuccess: () => reportSuccess(t('roleChanged')), onError: showErrorToast });
  }

  async function removeMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('remove.title'),
      message: t('remove.message', { email }),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      removal.mutate(userId, { onSuccess: () => reportSuccess(t('remove.done')), onError: showErrorToast });
  }

  return (
    <>
      <RoleOptions roles={MEMBER_ROLES} value={role} onChange={setRole} />
      <Button
        label={t('changeRole')}
        disabled={role === member.role}
        isLoading={roleChange.isPending}
        onPress={() => void saveRole()}
      />
      <Button
        variant="danger-link"
        icon="person-remove-outline"
        label={t('remove.action')}
        isLoading={removal.isPending}
        onPress={() => void removeMember()}
      />
    </>
  );
}
