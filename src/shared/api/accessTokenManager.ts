import type { AxiosInstance } from 'axios';
import { ApiError, hasErrorStatus, isPermanentError } from './apiError';
import type { Schemas } from './schemas';

export interface AccessTokenManager {
  /** Refreshes when there is no access token. Concurrent callers share one refresh request. */
  getAccessToken(): Promise<string>;
  discardAccessToken(rejectedToken: string): void;
  /** Makes every later getAccessToken call reject, and returns the latest refresh token. */
  close(): string;
  isClosed(): boolean;
}

interface AccessTokenManagerOptions {
  httpClient: AxiosInstance;
  refreshToken: string;
  accessToken?: string;
  saveRefreshToken: (refreshToken: string) => Promise<void>;
  /** Called only when the server answers the refresh request with 401 or 403. */
  onSessionRejected: () => void;
}

export function createAccessTokenManager(options: AccessTokenManagerOptions): AccessTokenManager {
  let { accessToken, refreshToken } = options;
  let pendingRefresh: Promise<string> | undefined;
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) throw new ApiError('response', { status: 401, body: null });
  }

  async function refreshTokens(): Promise<string> {
    try {
      const { data } = await options.httpClient.post<Schemas['TokenPair']>('/auth/refresh', {
        refreshToken,
      });
      assertOpen();
      // The stored token stays valid until its successor is used, so the successor is saved first.
      await options.saveRefreshToken(data.refreshToken);
      ({ accessToken, refreshToken } = data);
      return data.accessToken;
    } catch (error) {
      if (!isClosed && hasErrorStatus(error, 401, 403)) options.onSessionRejected();
      // Callers must not mistake a refused refresh for a refusal of their own request.
      throw isPermanentError(error) ? new ApiError('network') : error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  return {
    async getAccessToken() {
      assertOpen();
      return accessToken ?? (pendingRefresh ??= refreshTokens());
    },
    discardAccessToken(rejectedToken) {
      if (accessToken === rejectedToken) accessToken = undefined;
    },
    close() {
      isClosed = true;
      return refreshToken;
    },
    isClosed: () => isClosed,
  };
}
