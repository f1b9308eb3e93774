import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { formatObjectPath, parseObjectPaths, type MediaStore } from './mediaStore.js';

/** Makes the directory's entries durable. Windows cannot flush a directory. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Creates `rootDirectory` if necessary, and rejects if it is not writable. */
export async function openDirectoryMediaStore(rootDirectory: string): Promise<MediaStore> {
  await mkdir(rootDirectory, { recursive: true, mode: 0o700 });
  await access(rootDirectory, constants.W_OK);

  const getPath = (key: string) => join(rootDirectory, formatObjectPath(key));
  const getTemporaryPath = (key: string) => `${getPath(key)}.tmp`;

  return {
    async putObject(key, bytes) {
      const directory = dirname(getPath(key));
      const createdDirectory = await mkdir(directory, { recursive: true });
      if (createdDirectory) await flushDirectory(rootDirectory);

      await writeFile(getTemporaryPath(key), bytes, { flush: true, mode: 0o600 });
      await rename(getTemporaryPath(key), getPath(key));
      await flushDirectory(directory);
    },

    async getObject(key) {
      try {
        return await readFile(getPath(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    async deleteObject(key) {
      await rm(getTemporaryPath(key), { force: true });
      await rm(getPath(key), { force: true });
    },

    async listKeys() {
      return parseObjectPaths(await readdir(rootDirectory, { recursive: true }));
    },
  };
}
