import { deleteBoxes } from '../../src/database/boxDeletion';
import { insertBoxes } from '../../src/database/boxRepository';
import { runEditTransaction } from '../../src/database/editTransaction';
import { boxes } from '../../src/database/schema';
import { buildBoxInput, seedBox } from '../factories';
import { addFakeImage } from '../fakes/imageEncoder';
import { editBox, listBoxNames, listPushedTypes, readBox } from './support/deviceActions';
import { createDevicesWithImages, createSyncedDevices } from './support/scenarios';
import { runCycles } from './support/testDevice';
import { PUSH, runBeforeRequest, runBeforeResponse } from './support/testTransport';

describe('pull', () => {
  it('stores an edit from the other device', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    await editBox(phone, boxId, { shelf: 'Floor' });

    await runCycles(phone, tablet);

    expect(await readBox(tablet, boxId)).toEqual(await readBox(phone, boxId));
  });

  it('erases the content of a box that the other device deleted', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    await deleteBoxes(phone, [boxId]);

    await runCycles(phone, tablet);

    const rows = await tablet.database.runQuery((executor) => executor.select().from(boxes));
    expect(rows).toMatchObject([{ deleted: true, name: '', description: '', searchText: '' }]);
  });

  it('reports changed records only when a page changes them', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    tablet.events.recordsChangedCount = 0;
    await editBox(phone, boxId, { shelf: 'Floor' });

    await runCycles(tablet, phone, tablet, tablet);

    expect(tablet.events.recordsChangedCount).toBe(1);
    expect(phone.events.recordsChangedCount).toBe(0);
  });

  it('is the only request of an idle cycle', async () => {
    const { phone } = await createSyncedDevices();

    await runCycles(phone);

    expect(phone.transport.routes).toEqual(['GET /sync/pull']);
  });
});

describe('push', () => {
  it('sends one record for one edit', async () => {
    const { phone, boxId } = await createDevicesWithImages();
    await editBox(phone, boxId, { shelf: 'Floor' });

    await runCycles(phone);

    expect(listPushedTypes(phone)).toEqual([['box']]);
  });

  it('leaves an edit to the next cycle when the other device pushes before every round', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    const pushFromTablet = runBeforeRequest(() => seedBox(tablet).then(() => runCycles(tablet)));
    for (let round = 0; round < 3; round++) phone.transport.interceptOnce(PUSH, pushFromTablet);
    await editBox(phone, boxId, { shelf: 'Floor' });
    expect(await phone.engine.runCycle()).toBe('incomplete');

    await runCycles(phone, tablet);

    expect(await readBox(tablet, boxId)).toMatchObject({ shelf: 'Floor' });
  });

  it('keeps an edit that is made during a push', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    await editBox(phone, boxId, { shelf: 'First' });
    const editAgain = () => editBox(phone, boxId, { shelf: 'Second' });
    phone.transport.interceptOnce(PUSH, runBeforeResponse(editAgain));

    await runCycles(phone, tablet);

    expect(await readBox(tablet, boxId)).toMatchObject({ shelf: 'Second' });
  });

  it('counts an edit that is made during a push as waiting', async () => {
    const { phone, boxId } = await createSyncedDevices();
    await editBox(phone, boxId, { shelf: 'First' });
    const editAndDisconnect = async () => {
      await editBox(phone, boxId, { shelf: 'Second' });
      phone.transport.isOffline = true;
    };
    phone.transport.interceptOnce(PUSH, runBeforeResponse(editAndDisconnect));

    await runCycles(phone);

    expect(await phone.engine.getState()).toMatchObject({ pendingChangeCount: 1 });
  });

  it('splits a queue at 500 records without separating a box from its photo and label', async () => {
    const { phone } = await createSyncedDevices();
    const photos = [{ uri: addFakeImage(phone.fileStorage) }];
    for (let boxIndex = 0; boxIndex < 167; boxIndex++) {
      await seedBox(phone, { photos, label: { method: 'qr' } });
    }

    await runCycles(phone);

    expect(listPushedTypes(phone).map((types) => types.length)).toEqual([498, 3]);
  });

  it('keeps a rejected record queued and sends the others', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    const { locationId } = await readBox(phone, boxId);
    await seedBox(phone, { name: 'Valid' });
    await runEditTransaction(phone, (transaction) =>
      insertBoxes(transaction, [buildBoxInput({ locationId, name: 'Too long'.repeat(10) })]),
    );

    await runCycles(phone, tablet);

    expect(await listBoxNames(tablet)).toEqual(['Camping gear', 'Valid']);
    expect(await phone.engine.getState()).toMatchObject({
      lastError: 'rejected',
      pendingChangeCount: 1,
    });
  });
});
