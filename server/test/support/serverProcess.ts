import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

import { createApiClient } from './apiClient.js';
import { LOOPBACK_ADDRESS } from './resources.js';

const OUTPUT_TIMEOUT_MS = 45_000;

/** The required settings that name no other server. */
export const PRODUCTION_ENVIRONMENT = {
  HASH_SECRET: 's'.repeat(32),
  MAIL_FROM: 'sign-in@example.com',
  TRUSTED_PROXY_COUNT: '0',
};

/** Runs `entryPath` with only the given environment, and kills it when the current test ends. */
export function spawnEntryPoint(entryPath, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('../..', import.meta.url),
    env: { PATH: process.env.PATH, HOST: LOOPBACK_ADDRESS, PORT: '0', ...environment },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  function sendSignal(signal) {
    child.kill(signal);
    return result;
  }
  onTestFinished(() => sendSignal('SIGKILL'));

  return {
    result,
    sendSignal,
    /** Resolves with the first capture group of `pattern`. */
    waitForOutput: (pattern) =>
      vi.waitUntil(() => output.match(pattern)?.[1], { timeout: OUTPUT_TIMEOUT_MS }),
  };
}

export async function spawnDevServer(databaseUrl, mediaDirectory) {
  const child = spawnEntryPoint('dev/index.ts', {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
  });
  const port = await child.waitForOutput(/Server listening on port (\d+)\n/);
  const readSignInCode = (email) => child.waitForOutput(`Sign-in code for ${email}: (\\d{6})`);
  return { ...child, ...createApiClient(`http://${LOOPBACK_ADDRESS}:${port}`, readSignInCode) };
}
