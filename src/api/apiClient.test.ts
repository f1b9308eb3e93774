import { createApiClient, MEDIA_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from './apiClient';

function createClient(fetch, options = {}) {
  return createApiClient({ baseUrl: 'https://api.whichbox.test', fetch, ...options });
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The operation was aborted')));
  });
}

async function expectTimeout(call, timeoutMs) {
  const outcome = call.catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(timeoutMs);
  expect(await Promise.race([outcome, 'pending'])).toBe('timeout');
}

describe('timeouts', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const api = createClient(waitForAbort);

  it.each(Object.keys(api))('apply to %s', (method) =>
    expectTimeout(api[method](), MEDIA_TIMEOUT_MS),
  );

  it('apply to a response body that stalls', () => {
    const stallBody = async (request) =>
      new Response(new ReadableStream({ start: () => waitForAbort(request) }));
    return expectTimeout(createClient(stallBody).getAccount(), REQUEST_TIMEOUT_MS);
  });
});

it.each([
  [
    'invalid_session',
    async () => Response.json({ error: { code: 'invalid_session' } }, { status: 401 }),
  ],
  ['unexpected_response', async () => new Response('<h1>Bad Gateway</h1>', { status: 502 })],
  ['unreachable', () => Promise.reject(new TypeError('Connection refused'))],
])('rejects with the code %s', async (code, fetch) => {
  await expect(createClient(fetch).getAccount()).rejects.toMatchObject({ name: 'ApiError', code });
});

it('aborts the running call when the caller aborts', async () => {
  const controller = new AbortController();
  const call = createClient(waitForAbort, { signal: controller.signal }).getAccount();

  controller.abort();

  await expect(call).rejects.toMatchObject({ code: 'unreachable' });
});
