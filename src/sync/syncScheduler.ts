import type { CycleResult } from './syncTypes';

export const EDIT_DELAY_MS = 2_000;
export const POLL_INTERVAL_MS = 30_000;
const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

export interface SyncScheduler {
  /** Runs a cycle now and keeps scheduling. For enabling sync and entering the foreground. */
  start(): void;
  /** Schedules no more cycles. A running one finishes. */
  stop(): void;
  /** Runs a cycle shortly, unless a retry is pending. */
  notifyEdit(): void;
  /** Resets the retry schedule and runs a cycle now. For a reconnect and "Sync now". */
  syncNow(): void;
}

function getNextDelayMs(result: CycleResult, failureCount: number): number {
  if (result === 'incomplete') return 0;
  if (result !== 'failed') return POLL_INTERVAL_MS;
  return RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
}

/** Decides when to call `runCycle`. A rejection counts as a failed cycle. */
export function createSyncScheduler(runCycle: () => Promise<CycleResult>): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;
  let isCycleRunning = false;
  let isRerunRequested = false;
  let isEditScheduled = false;
  let failureCount = 0;

  function scheduleCycle(delayMs: number) {
    clearTimeout(timer);
    if (isStarted) timer = setTimeout(startCycle, delayMs);
  }

  function finishCycle(result: CycleResult) {
    isCycleRunning = false;
    failureCount = result === 'failed' ? failureCount + 1 : 0;
    if (isRerunRequested) scheduleCycle(0);
    else if (!isEditScheduled) scheduleCycle(getNextDelayMs(result, failureCount));
  }

  function startCycle() {
    if (!isStarted) return;
    clearTimeout(timer);
    isEditScheduled = false;
    isRerunRequested = isCycleRunning;
    if (isCycleRunning) return;
    isCycleRunning = true;
    runCycle().then(finishCycle, () => finishCycle('failed'));
  }

  return {
    start() {
      isStarted = true;
      startCycle();
    },
    stop() {
      isStarted = false;
      clearTimeout(timer);
    },
    notifyEdit() {
      if (isEditScheduled || (failureCount > 0 && !isCycleRunning)) return;
      isEditScheduled = true;
      scheduleCycle(EDIT_DELAY_MS);
    },
    syncNow() {
      failureCount = 0;
      startCycle();
    },
  };
}
