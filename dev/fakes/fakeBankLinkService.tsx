import type { BankLinkService } from '../../src/services/bankLinkService';
import { Text } from '../../src/shared/ui/Text';
import { showDevDialog } from './devDialog';
import { useDevSettings } from './devSettings';

async function showLink(title: string, url: string): Promise<void> {
  await showDevDialog(title, () => (
    <Text selectable testID="opened-link">
      {url}
    </Text>
  ));
}

/** Shows the link in a dialog, and resolves when the user returns from it. */
export const fakeBankLinkService: BankLinkService = {
  get canExcludeBrowsers() {
    return useDevSettings.getState().canExcludeBrowsers;
  },
  async openInBankApp(url) {
    if (!useDevSettings.getState().hasBankApp) return false;
    await showLink('Bank app', url);
    return true;
  },
  openInAnyApp: (url) => showLink('Browser', url),
};
