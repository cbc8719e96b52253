import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../../services/services';
import { createAccessTokenManager } from '../../shared/api/accessTokenManager';
import { createSessionClient } from '../../shared/api/createSessionClient';
import type { Schemas } from '../../shared/api/schemas';
import { createUserStorage, eraseUserStorage, hasUserStorage } from '../../shared/storage/userStorage';
import { createRevocationQueue } from './revocationQueue';
import type { Session } from './useSession';

type StoredSession = Pick<Schemas['TokenPair'], 'userId' | 'refreshToken'>;

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** True when the last session was ended by the server instead of the user. */
  wasSessionRejected: boolean;
  restoreSession: () => Promise<void>;
  signIn: (tokenPair: Schemas['TokenPair']) => Promise<void>;
  sendRevocations: () => Promise<void>;
}

export function createSessionStore(
  { files, push, tokenStore }: Services,
  httpClient: AxiosInstance,
): StoreApi<SessionState> {
  const revocations = createRevocationQueue(tokenStore, httpClient);

  function saveSession({ userId, refreshToken }: StoredSession): Promise<void> {
    return tokenStore.setItem('session', JSON.stringify({ userId, refreshToken }));
  }

  return createStore<SessionState>((set) => {
    async function endSession({ userId, tokens }: Session, wasSessionRejected: boolean) {
      if (tokens.isClosed()) return;
      // Each step runs even if another one fails.
      await Promise.allSettled([
        revocations.enqueue(tokens.close()),
        tokenStore.removeItem('session'),
        eraseUserStorage(userId),
        files.eraseFiles(userId),
      ]);
      set({ session: null, wasSessionRejected });
      // These two use the network, so sign-out does not wait for them.
      void Promise.allSettled([push.unregister(), revocations.flush()]);
    }

    function createSession(credentials: StoredSession & { accessToken?: string }): Session {
      const { userId } = credentials;
      const tokens = createAccessTokenManager({
        httpClient,
        accessToken: credentials.accessToken,
        refreshToken: credentials.refreshToken,
        saveRefreshToken: (refreshToken) => saveSession({ userId, refreshToken }),
        onSessionRejected: () => void endSession(session, true),
      });
      const session: Session = {
        userId,
        tokens,
        api: createSessionClient(httpClient, tokens),
        signOut: () => endSession(session, false),
      };
      return session;
    }

    return {
      isRestored: false,
      session: null,
      wasSessionRejected: false,
      async restoreSession() {
        // An unreadable keychain entry leads to Sign-in, which replaces it.
        const json = await tokenStore.getItem('session').catch(() => null);
        const session = json ? createSession(JSON.parse(json) as StoredSession) : null;
        // On iOS the keychain survives an uninstall and AsyncStorage does not. A read error keeps the session.
        const isReinstalled = session !== null && !(await hasUserStorage(session.userId).catch(() => true));
        if (isReinstalled) await session.signOut();
        set({ isRestored: true, session: isReinstalled ? null : session });
      },
      async signIn(tokenPair) {
        await createUserStorage(tokenPair.userId);
        await saveSession(tokenPair);
        set({ session: createSession(tokenPair), wasSessionRejected: false });
      },
      sendRevocations: revocations.flush,
    };
  });
}
