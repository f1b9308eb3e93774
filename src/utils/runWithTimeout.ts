/** Settles as `operation` does, or rejects after `timeoutMs`. The operation is not cancelled. */
export async function runWithTimeout<Result>(
  operation: () => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Operation timed out: timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([operation(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
