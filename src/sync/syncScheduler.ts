import type { CycleResult } from './syncTypes';

const EDIT_DELAY_MS = 2_000;
const POLL_INTERVAL_MS = 30_000;
const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

export interface SyncScheduler {
  /** Runs a cycle now and keeps scheduling. For enabling sync and entering the foreground. */
  start(): void;
  /** Schedules no more cycles. A running one finishes. */
  stop(): void;
  /** Runs a cycle shortly after the last of a series of calls. */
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
  let cycleTimer: ReturnType<typeof setTimeout> | undefined;
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;
  let isCycleRunning = false;
  let isRerunRequested = false;
  let failureCount = 0;

  function cancelScheduledCycle() {
    clearTimeout(cycleTimer);
    cycleTimer = undefined;
  }

  function scheduleNextCycle(result: CycleResult) {
    // A failure between two retries, such as after an edit, does not lengthen the delay.
    const isRetryPending = failureCount > 0 && cycleTimer !== undefined;
    if (result === 'failed' && isRetryPending) return;

    failureCount = result === 'failed' ? failureCount + 1 : 0;
    const delayMs = getNextDelayMs(result, failureCount);
    cancelScheduledCycle();
    cycleTimer = setTimeout(() => {
      cycleTimer = undefined;
      void startCycle();
    }, delayMs);
  }

  async function startCycle() {
    if (!isStarted) return;
    isRerunRequested = isCycleRunning;
    if (isCycleRunning) return;

    isCycleRunning = true;
    const result = await runCycle().catch((): CycleResult => 'failed');
    isCycleRunning = false;
    if (isRerunRequested) void startCycle();
    else if (isStarted) scheduleNextCycle(result);
  }

  return {
    start() {
      isStarted = true;
      void startCycle();
    },
    stop() {
      isStarted = false;
      cancelScheduledCycle();
      clearTimeout(editTimer);
    },
    notifyEdit() {
      clearTimeout(editTimer);
      if (isStarted) editTimer = setTimeout(startCycle, EDIT_DELAY_MS);
    },
    syncNow() {
      failureCount = 0;
      void startCycle();
    },
  };
}
