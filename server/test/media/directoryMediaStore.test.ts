import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { expect, test } from 'vitest';

import { openDirectoryMediaStore } from '../../src/media/directoryMediaStore.js';
import { formatObjectPath } from '../../src/media/mediaStore.js';
import { testMediaStoreContract } from '../support/mediaStoreContract.js';
import { createJpeg } from '../support/records.js';
import { createTemporaryDirectory } from '../support/resources.js';

testMediaStoreContract(async () => openDirectoryMediaStore(await createTemporaryDirectory()));

async function simulateInterruptedWrite() {
  const directory = await createTemporaryDirectory();
  const store = await openDirectoryMediaStore(directory);
  const key = randomUUID();
  const temporaryPath = join(directory, `${formatObjectPath(key)}.tmp`);
  await mkdir(dirname(temporaryPath));
  await writeFile(temporaryPath, createJpeg());
  return { store, key, temporaryPath };
}

test('returns no object for an interrupted write', async () => {
  const { store, key } = await simulateInterruptedWrite();

  expect(await store.getObject(key)).toBeNull();
  expect(await store.listKeys()).toEqual([]);
});

test('deletes the temporary file of an interrupted write', async () => {
  const { store, key, temporaryPath } = await simulateInterruptedWrite();

  await store.deleteObject(key);

  expect(existsSync(temporaryPath)).toBe(false);
});
