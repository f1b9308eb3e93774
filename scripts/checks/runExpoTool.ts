import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** Metro caches inlined EXPO_PUBLIC_ values under TMPDIR, and a release build must not reuse ours. */
const TEMPORARY_DIRECTORY = path.join(tmpdir(), 'whichbox-checks');

/** Runs a binary of node_modules in `workingDirectory` and returns its standard output. */
export function runExpoTool(toolName: string, args: string[], workingDirectory = PROJECT_ROOT) {
  mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', toolName), args, {
    cwd: workingDirectory,
    env: { ...process.env, CI: 'true', EXPO_OFFLINE: '1', TMPDIR: TEMPORARY_DIRECTORY },
    encoding: 'utf8',
  });
}
