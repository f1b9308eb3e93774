import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const searchDirectories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    searchDirectories
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error('Chromium not found: add it to PATH or set CHROMIUM_PATH');
  return executablePath;
}
