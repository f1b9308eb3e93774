// Runs the server's dev entry beside Expo. It always exits with 0, since the app works without
// the server and a failure here must not stop it.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';

const serverDirectory = new URL('../server/', import.meta.url);

if (existsSync(new URL('node_modules/.package-lock.json', serverDirectory))) {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/index.ts'], {
    cwd: serverDirectory,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => serverProcess.kill(signal));
  }
} else {
  console.error('Sync server not started: run `npm ci --prefix server`, then `npm run dev` again.');
}
