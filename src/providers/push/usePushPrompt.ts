import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getUserStorageKey } from '../../shared/storage/userStorage';
import { useConfirm } from '../../shared/ui/useConfirm';
import { useCompanySelection } from '../active-company/useActiveCompany';
import { useSession } from '../session/useSession';
import { usePushPermission } from './usePushPermission';

/** Explains notifications once, when the user first has a company, before the system prompt. */
export function usePushPrompt(): void {
  const { t } = useTranslation('app');
  const confirm = useConfirm();
  const { userId } = useSession();
  const { permission, requestPermission } = usePushPermission();
  const shouldPrompt = useCompanySelection().companies.length > 0 && permission === 'undetermined';

  const showPromptOnce = useEffectEvent(async () => {
    const storageKey = getUserStorageKey(userId, 'pushPromptShown');
    if (await AsyncStorage.getItem(storageKey)) return;
    const isConfirmed = await confirm({
      title: t('push.promptTitle'),
      message: t('push.promptMessage'),
      confirmLabel: t('push.promptConfirm'),
      cancelLabel: t('push.promptCancel'),
    });
    await AsyncStorage.setItem(storageKey, 'true');
    if (isConfirmed) await requestPermission();
  });

  useEffect(() => {
    if (shouldPrompt) void showPromptOnce();
  }, [shouldPrompt]);
}
