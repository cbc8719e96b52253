type TokenKey = 'session' | 'pendingRevocations';

/** Storage for secrets that outlive a launch. */
export interface TokenStore {
  getItem(key: TokenKey): Promise<string | null>;
  setItem(key: TokenKey, value: string): Promise<void>;
  removeItem(key: TokenKey): Promise<void>;
}
