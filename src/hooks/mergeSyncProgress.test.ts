import { mergeSyncProgress } from './mergeSyncProgress';

const previous = { phase: 'upload', completedCount: 40, totalCount: 100 };

test('continues the count when the next cycle resumes the same queue', () => {
  const next = { phase: 'upload', completedCount: 5, totalCount: 60 };

  expect(mergeSyncProgress(previous, next)).toEqual({
    phase: 'upload',
    completedCount: 45,
    totalCount: 100,
  });
});

test('restarts the count in another phase', () => {
  const next = { phase: 'download', completedCount: 0, totalCount: 3 };

  expect(mergeSyncProgress(previous, next)).toEqual(next);
});
