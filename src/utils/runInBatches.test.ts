import { runInBatches } from './runInBatches';

const items = Array.from({ length: 1200 }, (_, index) => index);

it('passes every item once, in order', async () => {
  const batches = [];

  await runInBatches(items, (batch) => batches.push(batch));

  expect(batches.flat()).toEqual(items);
});

it('reports progress after each batch', async () => {
  const onProgress = jest.fn();

  await runInBatches(items, () => {}, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual(
    [500, 1000, 1200].map((completedCount) => ({ completedCount, totalCount: 1200 })),
  );
});

it('lets a pending timer run between batches', async () => {
  const events = [];
  setTimeout(() => events.push('timer'));

  await runInBatches(items, () => events.push('batch'));

  expect(events).toEqual(['batch', 'timer', 'batch', 'batch']);
});
