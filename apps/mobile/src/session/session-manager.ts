import type { Account, Session } from '@fleet/contract/auth';
import type { User } from '@fleet/contract/users';
import { MINUTE_MS } from '@fleet/domain/time';
import { isEqual, noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Credentials } from '../api/api-client';
import { ApiError, createNetworkError, hasErrorCode, isDefinitiveRejection } from '../api/api-error';
import type { Unsubscribe } from '../platform/device';
import type { AuthRequests } from './auth-requests';
import type { SessionStorage, Tokens } from './session-storage';

/** An access token lasts 15 minutes. Replacing it earlier avoids sending an upload twice. */
const ACCESS_TOKEN_REFRESH_AGE_MS = 12 * MINUTE_MS;

export interface SessionState {
  isLoaded: boolean;
  account: Account | null;
  /** Whether the server ended the last session, rather than the user. */
  wasRevoked: boolean;
}

export interface SessionManager extends Credentials {
  store: StoreApi<SessionState>;
  /** Restores the stored session once. Rejects while the keychain is locked, and can then be called again. */
  load: () => Promise<void>;
  /** Stores the response of a sign-in, code redemption or organisation creation. */
  signIn: (session: Session) => Promise<void>;
  /** Works without a network. */
  signOut: () => Promise<void>;
  updateAccount: (changes: Partial<Account>) => Promise<void>;
  /** `listener` runs after every sign-out, including one that the server forces. */
  onSignOut: (listener: (signedOutUser: User) => void) => Unsubscribe;
  /** Credentials that reject once anyone but `userId` is signed in. */
  getUserCredentials: (userId: string) => Credentials;
}

function toTokens({ user, accessToken, refreshToken }: Session): Tokens {
  return { userId: user.id, accessToken, refreshToken, receivedAtMs: Date.now() };
}

export function createSessionManager(storage: SessionStorage, authRequests: AuthRequests): SessionManager {
  const store = createStore<SessionState>(() => ({ isLoaded: false, account: null, wasRevoked: false }));
  let tokens: Tokens | undefined;
  let pendingRefresh: Promise<void> | undefined;

  async function load(): Promise<void> {
    if (store.getState().isLoaded) return;
    const stored = await storage.read();
    // A concurrent load or sign-in has finished first.
    if (store.getState().isLoaded) return;
    tokens = stored?.tokens;
    store.setState({ isLoaded: true, account: stored?.account ?? null });
  }

  async function endSession(endedTokens: Tokens, wasRevoked: boolean): Promise<void> {
    tokens = undefined;
    store.setState({ account: null, wasRevoked });
    await storage.clear(endedTokens.userId);
  }

  async function updateAccount(changes: Partial<Account>): Promise<void> {
    const { account } = store.getState();
    if (!account) return;
    const updatedAccount = { ...account, ...changes };
    if (updatedAccount.user.id !== account.user.id || isEqual(updatedAccount, account)) return;
    store.setState({ account: updatedAccount });
    await storage.writeAccount(updatedAccount);
  }

  async function rotateTokens(currentTokens: Tokens): Promise<void> {
    const session = await authRequests.rotateRefreshToken(currentTokens.refreshToken).catch(async (error: unknown) => {
      const isRevoked = hasErrorCode(error, 'invalid_refresh_token');
      if (isRevoked && tokens === currentTokens) await endSession(currentTokens, true);
      // The caller's own request was not refused, so the error must not look like a definitive rejection of it.
      throw isDefinitiveRejection(error) ? createNetworkError(error) : error;
    });
    if (tokens !== currentTokens) return;

    // Using a refresh token invalidates its predecessor, so the new one is adopted only once it is stored.
    const newTokens = toTokens(session);
    const adoptedTokens = await storage.writeTokens(newTokens).then(
      () => newTokens,
      () => ({ ...newTokens, refreshToken: currentTokens.refreshToken }),
    );
    if (tokens !== currentTokens) return;
    tokens = adoptedTokens;
    await updateAccount({ user: session.user, organisation: session.organisation });
  }

  function getUserTokens(userId: string | undefined): Tokens {
    if (tokens && tokens.userId === userId) return tokens;
    throw new ApiError('unauthenticated', `userId=${userId} is not signed in`);
  }

  async function refreshUserToken(userId: string | undefined, rejectedToken: string): Promise<string> {
    const currentTokens = getUserTokens(userId);
    if (currentTokens.accessToken === rejectedToken) {
      pendingRefresh ??= rotateTokens(currentTokens).finally(() => (pendingRefresh = undefined));
      await pendingRefresh;
    }
    return getUserTokens(userId).accessToken;
  }

  async function getUserToken(userId: string): Promise<string> {
    const { accessToken, receivedAtMs } = getUserTokens(userId);
    const isExpiring = Date.now() - receivedAtMs >= ACCESS_TOKEN_REFRESH_AGE_MS;
    return isExpiring ? refreshUserToken(userId, accessToken) : accessToken;
  }

  return {
    store,
    load,
    updateAccount,

    async signIn(session) {
      const account = { user: session.user, organisation: session.organisation };
      const newTokens = toTokens(session);
      await storage.writeAccount(account);
      await storage.writeTokens(newTokens);
      tokens = newTokens;
      store.setState({ isLoaded: true, account, wasRevoked: false });
    },

    async signOut() {
      if (!tokens) return;
      // If the server is unreachable, the deleted token expires unused.
      authRequests.revokeRefreshToken(tokens.refreshToken).catch(noop);
      await endSession(tokens, false);
    },

    onSignOut: (listener) =>
      store.subscribe((state, previousState) => {
        if (previousState.account && !state.account) listener(previousState.account.user);
      }),

    async getAccessToken() {
      await load();
      return tokens && getUserToken(tokens.userId);
    },

    refreshAccessToken: (rejectedToken) => refreshUserToken(tokens?.userId, rejectedToken),

    getUserCredentials: (userId) => ({
      getAccessToken: () => load().then(() => getUserToken(userId)),
      refreshAccessToken: (rejectedToken) => refreshUserToken(userId, rejectedToken),
    }),
  };
}
