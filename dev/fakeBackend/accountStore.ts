import type { PurchaseProof } from '../../src/api/apiTypes';
import { createCloudCopy, type CloudCopy } from './cloudCopy';
import { HttpError } from './responses';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPT_COUNT = 5;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;
const FAKE_STORE_TOKEN_PATTERN = /^fake:(.+):\w+:(\d+|never)$/;

export interface FakeAccount {
  userId: string;
  email: string;
  cloudCopy: CloudCopy;
}

export interface AccountStoreOptions {
  getCurrentTime(): number;
  generateId(): string;
  /** Receives the code that the real server would send by email. */
  onSignInCode(email: string, code: string): void;
}

export type AccountStore = ReturnType<typeof createAccountStore>;

function parseEmail(input: string): string {
  const email = input.trim().toLowerCase();
  if (!EMAIL_PATTERN.test(email)) throw new HttpError('invalid_request');
  return email;
}

export function createAccountStore(options: AccountStoreOptions) {
  const { getCurrentTime, generateId, onSignInCode } = options;
  const accountsByEmail = new Map<string, FakeAccount>();
  const accountsByToken = new Map<string, FakeAccount>();
  const codesByEmail = new Map<string, { code: string; expiresAt: number; attemptCount: number }>();
  const purchasesById = new Map<string, { userId: string; expiresAt: number }>();

  return {
    findAccount: (email: string) => accountsByEmail.get(email),

    sendSignInCode(emailInput: string) {
      const email = parseEmail(emailInput);
      const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
      const expiresAt = getCurrentTime() + CODE_LIFETIME_MS;
      codesByEmail.set(email, { code, expiresAt, attemptCount: 0 });
      onSignInCode(email, code);
    },

    createSession(emailInput: string, code: string) {
      const email = parseEmail(emailInput);
      const sent = codesByEmail.get(email);
      if (!sent || sent.expiresAt <= getCurrentTime()) throw new HttpError('invalid_code');
      sent.attemptCount += 1;
      if (sent.attemptCount > MAX_ATTEMPT_COUNT || sent.code !== code.trim()) {
        throw new HttpError('invalid_code');
      }
      codesByEmail.delete(email);

      const account = accountsByEmail.get(email) ?? {
        userId: generateId(),
        email,
        cloudCopy: createCloudCopy(generateId()),
      };
      const token = generateId();
      accountsByEmail.set(email, account);
      accountsByToken.set(token, account);
      return { token, account };
    },

    requireAccount(token: string) {
      const account = accountsByToken.get(token);
      if (!account) throw new HttpError('invalid_session');
      return account;
    },

    revokeSession(token: string) {
      accountsByToken.delete(token);
    },

    deleteAccount(account: FakeAccount) {
      accountsByEmail.delete(account.email);
      for (const [token, owner] of accountsByToken) {
        if (owner === account) accountsByToken.delete(token);
      }
    },

    claimPurchase({ userId }: FakeAccount, { productId, token }: PurchaseProof) {
      const [, purchaseId, expiry] = FAKE_STORE_TOKEN_PATTERN.exec(token) ?? [];
      const expiresAt = expiry === 'never' ? Infinity : Number(expiry);
      if (!purchaseId || expiresAt <= getCurrentTime()) throw new HttpError('invalid_proof');
      purchasesById.set(purchaseId, { userId, expiresAt });
      return { productId, expiresAt: expiry === 'never' ? null : expiresAt };
    },

    hasActivePurchase: ({ userId }: FakeAccount) =>
      [...purchasesById.values()].some(
        (purchase) => purchase.userId === userId && purchase.expiresAt > getCurrentTime(),
      ),
  };
}
