import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { AppState, Platform } from 'react-native';
import { openUniversalLink } from '../../modules/universal-link/openUniversalLink';
import type { BankLinkService } from '../services/bankLinkService';

const FLAG_ACTIVITY_REQUIRE_NON_BROWSER = 0x400;
const ANDROID_11_API_LEVEL = 30;

/** startActivityAsync resolves only on return, so a move to the background counts as success. */
function startNonBrowserActivity(url: string): Promise<boolean> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') reportResult(true);
    });
    function reportResult(wasOpened: boolean) {
      subscription.remove();
      resolve(wasOpened);
    }
    startActivityAsync('android.intent.action.VIEW', {
      data: url,
      category: 'android.intent.category.BROWSABLE',
      flags: FLAG_ACTIVITY_REQUIRE_NON_BROWSER,
    }).then(
      () => reportResult(true),
      () => reportResult(false),
    );
  });
}

export function createDeviceBankLinkService(): BankLinkService {
  const canExcludeBrowsers = Platform.OS !== 'android' || Platform.Version >= ANDROID_11_API_LEVEL;
  return {
    canExcludeBrowsers,
    async openInBankApp(url) {
      if (!canExcludeBrowsers) return false;
      return Platform.OS === 'ios' ? openUniversalLink(url) : startNonBrowserActivity(url);
    },
    async openInAnyApp(url) {
      await openURL(url);
    },
  };
}
