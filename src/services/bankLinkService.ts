export interface BankLinkService {
  /** False on Android 10 and below, which cannot keep a link from opening in a browser. */
  canExcludeBrowsers: boolean;
  /** Offers url to bank apps only. Resolves to false when none accepts it. */
  openInBankApp(url: string): Promise<boolean>;
  /** Opens url in the app that the system chooses, which may be a browser. */
  openInAnyApp(url: string): Promise<void>;
}
