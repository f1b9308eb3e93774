import { createAccountStore, type AccountStoreOptions, type FakeAccount } from './accountStore';
import { createErrorResponse, createSuccessResponse, HttpError } from './responses';
import { routeRequest, type RouteOptions } from './routeRequest';

export const FAKE_BACKEND_FAULTS = [
  'none',
  'delay',
  'unreachable',
  'serverError',
  'unauthorized',
  'forbidden',
  'storageFull',
] as const;
export const FAULT_DELAY_MS = 3_000;

export type FakeBackendFault = (typeof FAKE_BACKEND_FAULTS)[number];

export type FakeBackendOptions = AccountStoreOptions & RouteOptions;

export interface FakeBackend {
  /** Serves the routes of server/openapi.json for any origin. */
  fetch: typeof fetch;
  /**
   * `unauthorized` returns 401 on the routes that need a session, `forbidden` returns 403 on those
   * that need Pro, and `storageFull` refuses new records and media.
   */
  setFault(fault: FakeBackendFault): void;
  findAccount(email: string): FakeAccount | undefined;
}

function waitForDelay(signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, FAULT_DELAY_MS);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted'));
    });
  });
}

async function applyFault(fault: FakeBackendFault, request: Request) {
  const needsSession = request.headers.has('Authorization');
  const needsPro = request.headers.has('X-Sync-Epoch');
  if (fault === 'delay') await waitForDelay(request.signal);
  if (fault === 'unreachable') throw new TypeError('Network request failed');
  if (fault === 'serverError') throw new HttpError('internal_error');
  if (fault === 'unauthorized' && needsSession) throw new HttpError('invalid_session');
  if (fault === 'forbidden' && needsPro) throw new HttpError('pro_required');
}

/** An in-memory implementation of the server's API. */
export function createFakeBackend(options: FakeBackendOptions): FakeBackend {
  const accounts = createAccountStore(options);
  let currentFault: FakeBackendFault = 'none';

  return {
    async fetch(input, init) {
      const request = new Request(input instanceof URL ? input.href : input, init);
      const quota = currentFault === 'storageFull' && { maxRecordCount: 0, maxMediaCount: 0 };
      try {
        await applyFault(currentFault, request);
        return createSuccessResponse(
          await routeRequest(request, accounts, { ...options, ...quota }),
        );
      } catch (error) {
        if (error instanceof HttpError) return createErrorResponse(error.code);
        throw error;
      }
    },
    setFault(fault) {
      currentFault = fault;
    },
    findAccount: accounts.findAccount,
  };
}
