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

test('hides and deletes the file of an interrupted write', async () => {
  const directory = await createTemporaryDirectory();
  const store = await openDirectoryMediaStore(directory);
  const key = randomUUID();
  const temporaryPath = join(directory, `${formatObjectPath(key)}.tmp`);
  await mkdir(dirname(temporaryPath));
  await writeFile(temporaryPath, createJpeg());

  expect(await store.getObject(key)).toBeNull();
  expect(await store.listKeys()).toEqual([]);

  await store.deleteObject(key);
  expect(existsSync(temporaryPath)).toBe(false);
});
