import type { Logger } from 'pino';

export interface BackgroundJob {
  /** Starts a run now, or after the current run. */
  requestRun(): void;
  /** Aborts the signal of the current run and waits for it to end. */
  stop(): Promise<void>;
}

interface BackgroundJobOptions {
  name: string;
  intervalMs: number;
  logger: Logger;
  run: (signal: AbortSignal) => Promise<void>;
}

/** Calls `run` now and every `intervalMs`, never concurrently. A failed run is logged. */
export function startBackgroundJob({
  name,
  intervalMs,
  logger,
  run,
}: BackgroundJobOptions): BackgroundJob {
  const abortController = new AbortController();
  const { signal } = abortController;
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function requestRun() {
    if (isRunQueued) return;
    isRunQueued = true;
    lastRun = lastRun
      .then(async () => {
        isRunQueued = false;
        if (!signal.aborted) await run(signal);
      })
      .catch((err: unknown) => logger.error({ err, job: name }, 'Background job failed'));
  }

  const timer = setInterval(requestRun, intervalMs);
  requestRun();

  return {
    requestRun,
    async stop() {
      clearInterval(timer);
      abortController.abort();
      await lastRun;
    },
  };
}
