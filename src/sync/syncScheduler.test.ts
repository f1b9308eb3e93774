import { createSyncScheduler } from './syncScheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Cycles return `results` in order and then `complete`. `startSeconds` logs when each began. */
function startScheduler({ results = [], cycleSeconds = 0 } = {}) {
  const startSeconds = [];
  const scheduler = createSyncScheduler(async () => {
    startSeconds.push(Math.round(Date.now() / 1000));
    if (cycleSeconds) await new Promise((resolve) => setTimeout(resolve, cycleSeconds * 1000));
    const result = results.shift() ?? 'complete';
    if (result instanceof Error) throw result;
    return result;
  });
  scheduler.start();
  return { scheduler, startSeconds };
}

function advanceToSecond(second) {
  return jest.advanceTimersByTimeAsync(second * 1000 - Date.now());
}

it('runs at once and then every 30 seconds', async () => {
  const { startSeconds } = startScheduler();
  await advanceToSecond(60);
  expect(startSeconds).toEqual([0, 30, 60]);
});

it('retries after 30 seconds, 2 minutes, and then every 10 minutes', async () => {
  const { startSeconds } = startScheduler({ results: Array(5).fill('failed') });
  await advanceToSecond(1400);
  expect(startSeconds).toEqual([0, 30, 150, 750, 1350]);
});

it('resets the retry schedule after a successful cycle', async () => {
  const { startSeconds } = startScheduler({ results: ['failed', 'failed', 'complete', 'failed'] });
  await advanceToSecond(210);
  expect(startSeconds).toEqual([0, 30, 150, 180, 210]);
});

it('counts a rejected cycle as failed', async () => {
  const { startSeconds } = startScheduler({ results: ['failed', new Error('Disk I/O error')] });
  await advanceToSecond(150);
  expect(startSeconds).toEqual([0, 30, 150]);
});

it('runs at once and resets the retry schedule on syncNow', async () => {
  const { scheduler, startSeconds } = startScheduler({ results: Array(4).fill('failed') });
  await advanceToSecond(40);
  scheduler.syncNow();
  await advanceToSecond(180);
  expect(startSeconds).toEqual([0, 30, 40, 70]);
});

it('runs one cycle shortly after a series of edits', async () => {
  const { scheduler, startSeconds } = startScheduler();
  for (const second of [10, 11]) {
    await advanceToSecond(second);
    scheduler.notifyEdit();
  }
  await advanceToSecond(40);
  expect(startSeconds).toEqual([0, 13]);
});

it('keeps the retry schedule when a cycle after an edit fails', async () => {
  const { scheduler, startSeconds } = startScheduler({ results: Array(4).fill('failed') });
  await advanceToSecond(10);
  scheduler.notifyEdit();
  await advanceToSecond(150);
  expect(startSeconds).toEqual([0, 12, 30, 150]);
});

it.each(['notifyEdit', 'syncNow'])('waits for the running cycle after %s', async (method) => {
  const { scheduler, startSeconds } = startScheduler({ cycleSeconds: 10 });
  scheduler[method]();
  await advanceToSecond(25);
  expect(startSeconds).toEqual([0, 10]);
});

it('continues at once after an incomplete cycle', async () => {
  const { startSeconds } = startScheduler({ results: ['incomplete'], cycleSeconds: 15 });
  await advanceToSecond(30);
  expect(startSeconds).toEqual([0, 15]);
});

it('ignores every trigger after stop', async () => {
  const { scheduler, startSeconds } = startScheduler({ cycleSeconds: 10 });
  scheduler.stop();
  scheduler.notifyEdit();
  scheduler.syncNow();
  await advanceToSecond(600);
  expect(startSeconds).toEqual([0]);
});
