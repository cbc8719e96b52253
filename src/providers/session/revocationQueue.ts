import type { AxiosInstance } from 'axios';
import type { TokenStore } from '../../services/tokenStore';
import { hasErrorStatus, isPermanentError } from '../../shared/api/apiError';

/** Refresh tokens of ended sessions that the server has not yet been told to revoke. */
interface RevocationQueue {
  enqueue(refreshToken: string): Promise<void>;
  /** A token stays queued until the server has answered for it. */
  flush(): Promise<void>;
}

export function createRevocationQueue(tokenStore: TokenStore, httpClient: AxiosInstance): RevocationQueue {
  let lastUpdate = Promise.resolve();

  async function readTokens(): Promise<string[]> {
    return JSON.parse((await tokenStore.getItem('pendingRevocations')) ?? '[]') as string[];
  }

  // Updates run one at a time, so that none overwrites another.
  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    const writeTokens = async () =>
      tokenStore.setItem('pendingRevocations', JSON.stringify(update(await readTokens())));
    lastUpdate = lastUpdate.then(writeTokens, writeTokens);
    return lastUpdate;
  }

  async function revokeToken(refreshToken: string): Promise<void> {
    try {
      await httpClient.post('/auth/sign-out', { refreshToken });
    } catch (error) {
      if (!isPermanentError(error) && !hasErrorStatus(error, 401)) return;
    }
    await updateTokens((tokens) => tokens.filter((token) => token !== refreshToken));
  }

  return {
    enqueue: (refreshToken) => updateTokens((tokens) => [...tokens, refreshToken]),
    async flush() {
      await Promise.all((await readTokens()).map(revokeToken));
    },
  };
}
