import { useTranslation } from 'react-i18next';
import { usePendingActionQueue, useUnsentActionCount } from '../../../providers/pending-actions/usePendingActions';
import { useSession } from '../../../providers/session/useSession';
import { useConfirm } from '../../../shared/ui/useConfirm';

/** Returns a function that signs out after a confirmation, which names any changes that would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const { signOut } = useSession();
  const confirm = useConfirm();
  const queue = usePendingActionQueue();
  const unsentCount = useUnsentActionCount();

  return async () => {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
      isDestructive: unsentCount > 0,
    });
    if (!isConfirmed) return;
    queue.discardAll();
    await signOut();
  };
}
