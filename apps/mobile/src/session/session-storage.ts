import { accountSchema, type Account } from '@fleet/contract/auth';
import { z } from 'zod';
import type { HeadlessPlatform } from '../platform/headless-platform';

const TOKENS_KEY = 'session-tokens';

const tokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Device time. */
  receivedAtMs: z.number(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export interface SessionStorage {
  /** Rejects while the keychain is locked. */
  read: () => Promise<{ tokens: Tokens; account: Account } | undefined>;
  writeTokens: (tokens: Tokens) => Promise<void>;
  writeAccount: (account: Account) => Promise<void>;
  clear: (userId: string) => Promise<void>;
}

function getAccountKey(userId: string): string {
  return `account.${userId}`;
}

function parseStoredValue<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  return text === null ? undefined : schema.safeParse(JSON.parse(text)).data;
}

export function createSessionStorage({
  secureStorage,
  keyValueStore,
}: Pick<HeadlessPlatform, 'secureStorage' | 'keyValueStore'>): SessionStorage {
  return {
    async read() {
      const tokens = parseStoredValue(await secureStorage.getItem(TOKENS_KEY), tokensSchema);
      if (!tokens) return undefined;
      // The iOS keychain survives a reinstall and the account does not, so a reinstalled app starts signed out.
      const account = parseStoredValue(await keyValueStore.getItem(getAccountKey(tokens.userId)), accountSchema);
      return account && { tokens, account };
    },
    writeTokens: (tokens) => secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    writeAccount: (account) => keyValueStore.setItem(getAccountKey(account.user.id), JSON.stringify(account)),
    async clear(userId) {
      await Promise.all([keyValueStore.removeItem(getAccountKey(userId)), secureStorage.removeItem(TOKENS_KEY)]);
    },
  };
}
