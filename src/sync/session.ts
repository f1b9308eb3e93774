import { createApiClient, type ApiClient, type ApiClientOptions } from '../api/apiClient';
import { ApiError, hasErrorCode } from '../api/apiError';
import type { EmailLanguage } from '../api/apiTypes';
import { readStoredState, writeStoredState } from './storedState';
import type { SyncContext } from './syncTypes';

function createClient(context: SyncContext, options?: Pick<ApiClientOptions, 'token' | 'signal'>) {
  return createApiClient({ baseUrl: context.apiBaseUrl, fetch: context.fetch, ...options });
}

/**
 * Calls `operation` with the session token. If the token is missing or the server refuses it, the
 * session ends with the stop reason `signInRequired`, and sync resumes after the next sign-in.
 */
export async function runAuthenticated<Result>(
  context: SyncContext,
  operation: (api: ApiClient) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  try {
    const token = await context.tokenStorage.getToken();
    if (!token) throw new ApiError('invalid_session');
    return await operation(createClient(context, { token, signal }));
  } catch (error) {
    if (hasErrorCode(error, 'invalid_session')) {
      await writeStoredState(context, { userId: null, email: null, stopReason: 'signInRequired' });
      await context.tokenStorage.deleteToken();
    }
    throw error;
  }
}

export async function requestSignInCode(
  context: SyncContext,
  email: string,
  language?: EmailLanguage,
): Promise<void> {
  await createClient(context).requestSignInCode(email, language);
}

/** Signing in to an account other than the owner of the local records turns sync off. */
export async function verifySignInCode(
  context: SyncContext,
  email: string,
  code: string,
): Promise<void> {
  const { token, account } = await createClient(context).verifySignInCode(email, code);
  const { enabled, ownerUserId } = await readStoredState(context);
  // The state is written first, so that no crash leaves sync on with another account's token.
  await writeStoredState(context, {
    userId: null,
    enabled: enabled && account.userId === ownerUserId,
  });
  await context.tokenStorage.setToken(token);
  await writeStoredState(context, {
    userId: account.userId,
    email: account.email,
    stopReason: null,
    lastError: null,
  });
}

async function clearSession(context: SyncContext) {
  await writeStoredState(context, {
    userId: null,
    email: null,
    enabled: false,
    stopReason: null,
    lastError: null,
  });
  await context.tokenStorage.deleteToken();
}

/** Keeps the local records, and succeeds offline: an unrevoked session expires on the server. */
export async function signOut(context: SyncContext): Promise<void> {
  const token = await context.tokenStorage.getToken();
  await clearSession(context);
  context.onStateChanged?.();
  if (!token) return;
  await createClient(context, { token })
    .revokeSession()
    .catch(() => undefined);
}

/** Keeps the local records. */
export async function deleteAccount(context: SyncContext): Promise<void> {
  await runAuthenticated(context, (api) => api.deleteAccount());
  await clearSession(context);
}
