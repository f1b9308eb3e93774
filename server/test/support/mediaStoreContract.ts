import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { MAX_MEDIA_BYTES } from '../../src/limits.js';
import { createJpeg } from './records.js';

/** Declares the tests that every MediaStore must pass. `openStore` returns an empty store. */
export function testMediaStoreContract(openStore) {
  test('returns the bytes of each key', async () => {
    const store = await openStore();
    const objects = Array.from({ length: 5 }, () => ({ key: randomUUID(), bytes: createJpeg() }));

    await Promise.all(objects.map(({ key, bytes }) => store.putObject(key, bytes)));

    for (const { key, bytes } of objects) expect(await store.getObject(key)).toEqual(bytes);
  });

  test('returns null for an unknown key', async () => {
    const store = await openStore();

    expect(await store.getObject(randomUUID())).toBeNull();
  });

  test('deletes only the given key', async () => {
    const store = await openStore();
    const [deletedKey, remainingKey] = [randomUUID(), randomUUID()];
    await store.putObject(deletedKey, createJpeg());
    await store.putObject(remainingKey, createJpeg());

    await store.deleteObject(deletedKey);

    expect(await store.getObject(deletedKey)).toBeNull();
    expect(await store.listKeys()).toEqual([remainingKey]);
  });

  test('deletes an unknown key without an error', async () => {
    const store = await openStore();

    await expect(store.deleteObject(randomUUID())).resolves.toBeUndefined();
  });

  test('never returns part of an object during its write', async () => {
    const store = await openStore();
    const key = randomUUID();
    const bytes = createJpeg(MAX_MEDIA_BYTES);
    let isWriting = true;

    async function readFirstVisibleBytes() {
      let visibleBytes = null;
      while (isWriting && !visibleBytes) visibleBytes = await store.getObject(key);
      return visibleBytes ?? store.getObject(key);
    }
    const [visibleBytes] = await Promise.all([
      readFirstVisibleBytes(),
      store.putObject(key, bytes).finally(() => (isWriting = false)),
    ]);

    expect(visibleBytes.equals(bytes)).toBe(true);
  });
}
