import type { ErrorUtils } from 'react-native';

const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/** Returns an error with the name and stack frames of `thrownValue`, and no message or cause. */
export function redactError(thrownValue: unknown): Error {
  const redactedError = new Error();
  if (!(thrownValue instanceof Error)) return redactedError;

  // The message goes first, because a line of it may look like a stack frame.
  const frames = (thrownValue.stack ?? '')
    .replace(thrownValue.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  redactedError.name = thrownValue.name;
  redactedError.stack = [thrownValue.name, ...frames].join('\n');
  return redactedError;
}

/** Keeps user text, which database errors quote, out of the stores' crash reports. */
export function installErrorRedaction(errorUtils: ErrorUtils) {
  const reportError = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error, isFatal) => reportError(redactError(error), isFatal));
}
