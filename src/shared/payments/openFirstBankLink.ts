import type { BankLinkService } from '../../services/bankLinkService';

/** Offers links to bank apps in turn, and resolves to false when none is accepted. */
export async function openFirstBankLink(bankLink: BankLinkService, links: string[]): Promise<boolean> {
  for (const link of links) {
    if (await bankLink.openInBankApp(link)) return true;
  }
  return false;
}
