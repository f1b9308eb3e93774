import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** Runs a binary of node_modules in `workingDirectory` and returns its standard output. */
export function runExpoTool(toolName: string, args: string[], workingDirectory = PROJECT_ROOT) {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', toolName), args, {
    cwd: workingDirectory,
    env: {
      ...process.env,
      CI: 'true',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
    encoding: 'utf8',
  });
}
