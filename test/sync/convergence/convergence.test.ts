import fc from 'fast-check';
import { listBoxIds } from '../../../src/database/boxQueries';
import { listLocations } from '../../../src/database/locationRepository';
import { listSpaces } from '../../../src/database/spaceRepository';
import { listBoxConflicts } from '../../../src/sync/conflicts/conflictRepository';
import { readBox } from '../support/deviceActions';
import {
  clockSkewStep,
  createHistoryArbitrary,
  serverResetStep,
  tombstoneExpiryStep,
} from './history';
import { simulateHistory } from './simulation';

const RUN_PARAMETERS = {
  seed: Number(process.env.SYNC_SEED ?? 1),
  numRuns: Number(process.env.SYNC_RUN_COUNT ?? 15),
};

jest.setTimeout(RUN_PARAMETERS.numRuns * 10_000);

async function readVisibleState(device) {
  const boxIds = await listBoxIds(device, {});
  const boxes = await Promise.all(boxIds.map((boxId) => readBox(device, boxId)));
  return {
    containers: [...(await listSpaces(device)), ...(await listLocations(device))],
    boxes: new Map(boxes.map((box) => [box.id, box])),
    fileNames: (await device.fileStorage.listFiles()).sort(),
  };
}

/** Checks that every history ends with equal devices, then passes their state to `expectResult`. */
function expectConvergence(historyArbitrary, expectResult) {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const { devices, log } = await simulateHistory(history);
    const [state, ...otherStates] = await Promise.all(devices.map(readVisibleState));
    for (const otherState of otherStates) expect(otherState).toEqual(state);
    await expectResult({ state, log, devices });
    for (const device of devices) device.connection.close();
  });
  return fc.assert(property, RUN_PARAMETERS);
}

function expectLatestEditsKept({ state, log }) {
  for (const [id, name] of [...log.containerNames].filter(([, name]) => name)) {
    expect(state.containers).toContainEqual(expect.objectContaining({ id, name }));
  }
  for (const box of [...log.boxes.values()].filter(Boolean)) {
    const { id, name, description, notes, locationId, labelStatus } = box;
    const keptPhotos = box.photos.filter(
      (photo) => photo.fileName && log.photoBoxIds.has(photo.id),
    );
    expect(state.boxes.get(id)).toMatchObject({ name, description, notes, locationId });
    if (labelStatus === 'visual') expect(state.boxes.get(id)).toMatchObject({ labelStatus });
    for (const photo of keptPhotos) expect(state.fileNames).toContain(photo.fileName);
  }
}

function expectPhotosOfUndeletedBoxesKept({ state, log }) {
  for (const [photoId, boxId] of log.photoBoxIds) {
    if (log.deletedBoxIds.has(boxId)) continue;
    expect(state.boxes.get(boxId).photos).toContainEqual(
      expect.objectContaining({ id: photoId, fileName: expect.any(String) }),
    );
  }
}

function expectLatestLabelsKept({ state, log }) {
  for (const [boxId, fileName] of log.labelFileNames) {
    if (log.deletedBoxIds.has(boxId)) continue;
    expect(state.boxes.get(boxId).label).toMatchObject({ fileName });
  }
}

function expectDeletedBoxesAbsent({ state, log }) {
  for (const [boxId, box] of log.boxes) expect(state.boxes.has(boxId)).toBe(box !== null);
}

async function expectNoTextSilentlyLost({ state, log, devices }) {
  for (const [text, boxId] of log.textBoxIds) {
    if (log.deletedBoxIds.has(boxId)) continue;
    const { description, notes } = state.boxes.get(boxId);
    const conflicts = await Promise.all(devices.map((device) => listBoxConflicts(device, boxId)));
    const conflictTexts = conflicts.flat().map((conflict) => conflict.text);
    expect([description, notes, ...conflictTexts]).toContain(text);
  }
}

describe('three devices and one that signs in afterwards converge', () => {
  it('on the latest edit or deletion of every record', () =>
    expectConvergence(createHistoryArbitrary(), (result) => {
      expectLatestEditsKept(result);
      expectLatestLabelsKept(result);
      expectDeletedBoxesAbsent(result);
    }));

  it('on the latest edits, despite purged tombstones and server resets', () =>
    expectConvergence(
      createHistoryArbitrary(tombstoneExpiryStep, serverResetStep),
      async (result) => {
        expectLatestEditsKept(result);
        expectLatestLabelsKept(result);
        expectPhotosOfUndeletedBoxesKept(result);
        await expectNoTextSilentlyLost(result);
      },
    ));

  it('without losing a photo or a typed text, despite skewed clocks', () =>
    expectConvergence(
      createHistoryArbitrary(clockSkewStep, tombstoneExpiryStep),
      async (result) => {
        expectPhotosOfUndeletedBoxesKept(result);
        await expectNoTextSilentlyLost(result);
      },
    ));
});
