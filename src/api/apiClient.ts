import createClient from 'openapi-fetch';
import { ApiError } from './apiError';
import type {
  EmailLanguage,
  ErrorResponse,
  PullResponse,
  PurchaseProof,
  PushRequest,
  PushResponse,
} from './apiTypes';
import type { operations, paths } from './schema';

export const REQUEST_TIMEOUT_MS = 20_000;
const BATCH_TIMEOUT_MS = 45_000;
export const MEDIA_TIMEOUT_MS = 120_000;

export interface ApiClientOptions {
  baseUrl: string;
  fetch: typeof fetch;
  token?: string;
  /** Aborts the running call and fails every later one. */
  signal?: AbortSignal;
}

export type ApiClient = ReturnType<typeof createApiClient>;

type PullQuery = operations['pullRecords']['parameters']['query'];

interface CallResult<Data> {
  data?: Data;
  error?: Partial<ErrorResponse>;
  response: Response;
}

/** Every method resolves to the response body or rejects with an `ApiError`. */
export function createApiClient({ baseUrl, fetch, token, signal: callerSignal }: ApiClientOptions) {
  const client = createClient<paths>({
    baseUrl,
    fetch,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  /** The timeout covers reading the response body. */
  async function sendRequest<Data>(
    call: (signal: AbortSignal) => Promise<CallResult<Data>>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Data> {
    if (callerSignal?.aborted) throw new ApiError('unreachable');
    const controller = new AbortController();
    const abortCall = () => controller.abort();
    const timer = setTimeout(abortCall, timeoutMs);
    callerSignal?.addEventListener('abort', abortCall);

    let result: CallResult<Data>;
    try {
      result = await call(controller.signal);
    } catch (cause) {
      // expo/fetch rejects with the same error type for an abort and a connection failure.
      const hasTimedOut = controller.signal.aborted && !callerSignal?.aborted;
      throw new ApiError(hasTimedOut ? 'timeout' : 'unreachable', { cause });
    } finally {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', abortCall);
    }
    if (!result.response.ok) throw new ApiError(result.error?.error?.code ?? 'unexpected_response');
    return result.data as Data;
  }

  const buildEpochHeader = (syncEpoch: string) => ({ 'x-sync-epoch': syncEpoch });

  return {
    requestSignInCode: (email: string, language?: EmailLanguage) =>
      sendRequest((signal) => client.POST('/auth/request', { body: { email, language }, signal })),

    verifySignInCode: (email: string, code: string) =>
      sendRequest((signal) => client.POST('/auth/verify', { body: { email, code }, signal })),

    revokeSession: () => sendRequest((signal) => client.POST('/auth/logout', { signal })),

    getAccount: () => sendRequest((signal) => client.GET('/account', { signal })),

    deleteAccount: () => sendRequest((signal) => client.DELETE('/account', { signal })),

    deleteCloudCopy: () => sendRequest((signal) => client.DELETE('/cloud', { signal })),

    claimEntitlement: (proof: PurchaseProof) =>
      sendRequest((signal) => client.PUT('/entitlement', { body: proof, signal })),

    // openapi-fetch's body types drop every property of type `null`, which is the `fields` of a
    // tombstone. The next two methods cast to and from the generated types to keep it.
    pullRecords(syncEpoch: string, query: PullQuery) {
      const params = { header: buildEpochHeader(syncEpoch), query };
      return sendRequest(
        (signal) => client.GET('/sync/pull', { params, signal }),
        BATCH_TIMEOUT_MS,
      ) as Promise<PullResponse>;
    },

    pushRecords(syncEpoch: string, body: PushRequest) {
      const params = { header: buildEpochHeader(syncEpoch) };
      return sendRequest(
        (signal) => client.POST('/sync/push', { params, body: body as never, signal }),
        BATCH_TIMEOUT_MS,
      ) as Promise<PushResponse>;
    },

    uploadMedia(syncEpoch: string, mediaId: string, jpegBytes: Uint8Array) {
      const options = {
        params: { header: buildEpochHeader(syncEpoch), path: { photoId: mediaId } },
        headers: { 'Content-Type': 'image/jpeg' },
        // The generated type of a binary body is `string`, so the serializer supplies the bytes.
        body: '',
        bodySerializer: () => jpegBytes,
      };
      return sendRequest(
        (signal) => client.PUT('/media/{photoId}', { ...options, signal }),
        MEDIA_TIMEOUT_MS,
      );
    },

    async downloadMedia(syncEpoch: string, mediaId: string) {
      const params = { header: buildEpochHeader(syncEpoch), path: { photoId: mediaId } };
      const buffer = await sendRequest(
        (signal) => client.GET('/media/{photoId}', { params, parseAs: 'arrayBuffer', signal }),
        MEDIA_TIMEOUT_MS,
      );
      return new Uint8Array(buffer);
    },
  };
}
