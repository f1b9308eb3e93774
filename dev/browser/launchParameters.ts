import type { DevOptions } from '../devOptions';

declare global {
  interface Window {
    /** Lets end-to-end tests and the browser console change options while the app runs. */
    setDevOptions?(options: Partial<DevOptions>): void;
  }
}

/** Removes the parameters from the address, so that a reload keeps what changed since. */
export function consumeUrlParameters(): Record<string, string> {
  const parameters = Object.fromEntries(new URLSearchParams(location.search));
  history.replaceState(null, '', location.pathname);
  return parameters;
}
