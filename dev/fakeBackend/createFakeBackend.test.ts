import { createFakeBackend, FAULT_DELAY_MS } from './createFakeBackend';

const HEALTH_URL = 'https://api.whichbox.test/health';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createDelayedBackend() {
  const backend = createFakeBackend({
    getCurrentTime: Date.now,
    generateId: jest.fn(),
    onSignInCode: jest.fn(),
  });
  backend.setFault('delay');
  return backend;
}

it('responds after the delay', async () => {
  const onResponse = jest.fn();
  createDelayedBackend().fetch(HEALTH_URL).then(onResponse);

  await jest.advanceTimersByTimeAsync(FAULT_DELAY_MS - 1);
  expect(onResponse).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalled();
});

it('rejects a delayed request that is aborted', async () => {
  const controller = new AbortController();
  const response = createDelayedBackend().fetch(HEALTH_URL, { signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toThrow('aborted');
});
