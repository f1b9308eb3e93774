import { toBoxInput, updateBox } from '../../src/database/boxRepository';
import { listBoxConflicts } from '../../src/sync/conflicts/conflictRepository';
import { seedBox } from '../factories';
import { addPhoto, editBox, readBox } from './support/deviceActions';
import { createSyncedDevices, editOnBothDevices } from './support/scenarios';
import { createEnabledDevice, runCycles } from './support/testDevice';
import { dropResponse, PUSH, runBeforeRequest } from './support/testTransport';

describe('both devices edit the contents of one box', () => {
  const lostText = { field: 'description', text: 'Tent, stove', currentText: 'Tent, lamp' };

  it('keeps the local text when it loses', async () => {
    const { phone, tablet, boxId } = await editOnBothDevices();

    await runCycles(tablet, phone);

    expect(await listBoxConflicts(phone, boxId)).toMatchObject([
      { ...lostText, origin: 'thisDevice' },
    ]);
  });

  it('keeps the remote text when it loses', async () => {
    const { phone, tablet, boxId } = await editOnBothDevices();

    await runCycles(phone, tablet);

    expect(await listBoxConflicts(tablet, boxId)).toMatchObject([
      { ...lostText, origin: 'otherDevice' },
    ]);
  });

  it('keeps a losing text that arrives between the pull and the push', async () => {
    const { phone, tablet, boxId } = await editOnBothDevices();
    const pushFromPhone = () => runCycles(phone);
    tablet.transport.interceptOnce(PUSH, runBeforeRequest(pushFromPhone));

    await runCycles(tablet);

    expect(await listBoxConflicts(tablet, boxId)).toMatchObject([lostText]);
  });

  it('keeps a losing text that arrives after two refused pushes', async () => {
    const { cloud, phone, tablet, boxId } = await editOnBothDevices();
    const laptop = await createEnabledDevice(cloud);
    const pushFromLaptop = () => seedBox(laptop).then(() => runCycles(laptop));
    for (const push of [pushFromLaptop, pushFromLaptop, () => runCycles(phone)]) {
      tablet.transport.interceptOnce(PUSH, runBeforeRequest(push));
    }

    await runCycles(tablet);

    expect(await listBoxConflicts(tablet, boxId)).toMatchObject([lostText]);
  });

  it('keeps a losing text that arrives while the editor is open', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    const original = toBoxInput(await readBox(tablet, boxId));
    await editBox(phone, boxId, { description: 'Tent, stove' });
    await runCycles(phone, tablet);

    await updateBox(tablet, boxId, {
      original,
      edited: { ...original, description: 'Tent, lamp' },
    });

    expect(await listBoxConflicts(tablet, boxId)).toMatchObject([
      { ...lostText, origin: 'otherDevice' },
    ]);
  });

  it('keeps a losing text that was pushed only to a deleted cloud copy', async () => {
    const { phone, tablet, boxId } = await editOnBothDevices();
    await runCycles(phone);
    await phone.engine.deleteCloudCopy();
    await tablet.engine.enableSync();
    await phone.engine.enableSync();

    await runCycles(tablet, phone);

    expect(await listBoxConflicts(phone, boxId)).toMatchObject([lostText]);
  });
});

describe('a conflict is recorded', () => {
  it('for the field that the loser changed, and not for the one that the winner changed', async () => {
    const { phone, tablet, boxId } = await editOnBothDevices({ notes: 'Damp' }, { shelf: 'Floor' });

    await runCycles(tablet, phone);

    expect(await listBoxConflicts(phone, boxId)).toMatchObject([{ field: 'notes', text: 'Damp' }]);
  });

  it('when a later photo overwrites a text edit', async () => {
    const { phone, tablet, boxId } = await editOnBothDevices({ notes: 'Damp' }, {});
    await addPhoto(tablet, boxId, 'tent');

    await runCycles(phone, tablet);

    expect(await listBoxConflicts(tablet, boxId)).toMatchObject([{ text: 'Damp' }]);
  });
});

describe('no conflict is recorded', () => {
  it('when the loser changed no text', async () => {
    const { cloud, phone, tablet, boxId } = await createSyncedDevices();
    await addPhoto(phone, boxId, 'tent');
    cloud.advanceTime();
    await editBox(tablet, boxId, { description: 'Lamp' });

    await runCycles(tablet, phone);

    expect(await listBoxConflicts(phone, boxId)).toEqual([]);
  });

  it('when the other device edited after pulling', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    await editBox(phone, boxId, { description: 'Stove' });
    await runCycles(phone, tablet);
    await editBox(tablet, boxId, { description: 'Lamp' });

    await runCycles(tablet, phone);

    expect(await listBoxConflicts(phone, boxId)).toEqual([]);
  });

  it('when another field changes while the editor is open', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    const original = toBoxInput(await readBox(tablet, boxId));
    await editBox(phone, boxId, { notes: 'Damp' });
    await runCycles(phone, tablet);

    await updateBox(tablet, boxId, { original, edited: { ...original, shelf: 'Floor' } });

    expect(await listBoxConflicts(tablet, boxId)).toEqual([]);
  });

  it('for an earlier local edit whose push response was lost', async () => {
    const { phone, boxId } = await createSyncedDevices();
    await editBox(phone, boxId, { description: 'Stove' });
    phone.transport.interceptOnce(PUSH, dropResponse);
    await runCycles(phone);
    await editBox(phone, boxId, { description: 'Lamp' });

    await runCycles(phone);

    expect(await listBoxConflicts(phone, boxId)).toEqual([]);
  });
});
