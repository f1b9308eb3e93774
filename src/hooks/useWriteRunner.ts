import { useState } from 'react';
import { useExclusiveAction } from './useExclusiveAction';

/** Runs a form's writes one at a time, and holds the error of the last one for display. */
export function useWriteRunner() {
  const [writeError, setWriteError] = useState<unknown>(null);

  const runWrite = useExclusiveAction(async (write: () => Promise<unknown>) => {
    setWriteError(null);
    await write().catch(setWriteError);
  });

  return { runWrite, writeError };
}
