import type { SyncProgress } from '../sync/syncTypes';

/** A long queue spans several cycles, each counting from 0. Keeps the total of the first. */
export function mergeSyncProgress(previous: SyncProgress | null, next: SyncProgress): SyncProgress {
  if (previous?.phase !== next.phase || next.totalCount === null) return next;
  const totalCount = Math.max(previous.totalCount ?? 0, next.totalCount);
  const remainingCount = next.totalCount - next.completedCount;
  return { phase: next.phase, completedCount: totalCount - remainingCount, totalCount };
}
