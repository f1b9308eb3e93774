import { deleteBoxes } from '../../src/database/boxDeletion';
import { addMissingQrLabels, saveLabel } from '../../src/database/labelRepository';
import { editBox, listBoxNames, readBox } from './support/deviceActions';
import { createSyncedDevices } from './support/scenarios';
import { runCycles } from './support/testDevice';

let cloud, phone, tablet, boxId;

async function printOnTabletAndSync() {
  cloud.advanceTime();
  await addMissingQrLabels(tablet, [boxId]);
  await runCycles(phone, tablet, phone);
}

beforeEach(async () => {
  ({ cloud, phone, tablet, boxId } = await createSyncedDevices());
});

describe('the QR label that printing gives to an unlabelled box', () => {
  it('reaches the other device', async () => {
    await printOnTabletAndSync();

    expect(await readBox(phone, boxId)).toMatchObject({ labelStatus: 'qr' });
  });

  it('does not replace a label that the other device registered earlier', async () => {
    await saveLabel(phone, boxId, { method: 'text', text: 'CAMPING' });

    await printOnTabletAndSync();

    expect((await readBox(tablet, boxId)).label).toMatchObject({ text: 'CAMPING' });
  });

  it('does not revert an earlier edit on the other device', async () => {
    await editBox(phone, boxId, { shelf: 'Floor' });

    await printOnTabletAndSync();

    expect(await readBox(phone, boxId)).toMatchObject({ shelf: 'Floor' });
  });

  it('does not restore a box that the other device deleted earlier', async () => {
    await deleteBoxes(phone, [boxId]);

    await printOnTabletAndSync();

    expect(await listBoxNames(tablet)).toEqual([]);
  });
});
