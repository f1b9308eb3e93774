import type { CloudCopy } from '../../../dev/fakeBackend/cloudCopy';
import { createTestCloud, DAY_MS } from '../support/testCloud';
import { createEnabledDevice, type TestDevice } from '../support/testDevice';
import { ANY_ROUTE, runBeforeRequest, runBeforeResponse } from '../support/testTransport';
import { createEditLog } from './editLog';
import { EDITS, type EditName } from './edits';
import { DEVICE_COUNT, type Interference, type Step } from './history';

/** Small enough for a fault to occur between the pages of a pull. */
const PAGE_SIZE = 4;
const MAX_SETTLING_ROUND_COUNT = 6;
const INITIAL_EDITS: EditName[] = [
  'createSpace',
  'createLocation',
  'createLocation',
  'createBox',
  'createBox',
  'addPhoto',
  'registerLabel',
];

function cloneCloudCopy(copy: CloudCopy): CloudCopy {
  return { ...copy, rows: new Map(copy.rows), mediaBytes: new Map(copy.mediaBytes) };
}

/** Runs `history` on devices that start in sync, then syncs them until none has work left. */
export async function simulateHistory(history: Step[]) {
  const cloud = createTestCloud({ pageSize: PAGE_SIZE });
  const devices: TestDevice[] = [];
  while (devices.length < DEVICE_COUNT) devices.push(await createEnabledDevice(cloud));
  const account = cloud.getAccount();
  const log = createEditLog();
  const syncingDevices = new Set<TestDevice>();
  let backup = cloneCloudCopy(account.cloudCopy);
  let editCount = 0;

  async function runEdit(device: TestDevice, editName: EditName, targetIndex = 0) {
    cloud.advanceTime();
    await EDITS[editName]({ device, log, targetIndex, text: `Text ${++editCount}` });
  }

  function interceptRequest(device: TestDevice, interference: Interference) {
    const { requestIndex, timing, steps, dropsConnection } = interference;
    const createInterceptor = timing === 'beforeRequest' ? runBeforeRequest : runBeforeResponse;
    const interceptor = createInterceptor(async () => {
      for (const step of steps) await runStep(step);
      if (dropsConnection) throw new TypeError('Connection reset');
    });
    device.transport.interceptOnce(ANY_ROUTE, interceptor, requestIndex);
  }

  async function runCycle(device: TestDevice, interference?: Interference) {
    if (syncingDevices.has(device)) return;
    syncingDevices.add(device);
    device.transport.reset();
    if (!(await device.engine.getState()).enabled) await device.engine.enableSync();
    if (interference) interceptRequest(device, interference);
    const result = await device.engine.runCycle();
    syncingDevices.delete(device);
    if (result === 'failed' && !interference?.dropsConnection) {
      throw new Error('A cycle failed without an injected fault');
    }
    return result;
  }

  async function runStep(step: Step): Promise<unknown> {
    switch (step.kind) {
      case 'edit':
        return runEdit(devices[step.deviceIndex], step.editName, step.targetIndex);
      case 'sync':
        return runCycle(devices[step.deviceIndex], step.interference);
      case 'restart':
        return devices[step.deviceIndex].restart();
      case 'deleteCloudCopy':
        devices[step.deviceIndex].transport.reset();
        return devices[step.deviceIndex].engine.deleteCloudCopy();
      case 'expireTombstones':
        return cloud.advanceTime(45 * DAY_MS);
      case 'skewClock':
        devices[step.deviceIndex].clock.skewMs = step.skewMs;
        return;
      case 'backUpServer':
        backup = cloneCloudCopy(account.cloudCopy);
        return;
      case 'restoreServer':
        account.cloudCopy = { ...cloneCloudCopy(backup), syncEpoch: cloud.generateId() };
    }
  }

  async function syncUntilIdle() {
    for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round++) {
      let isIdle = true;
      for (const device of devices) {
        const result = await runCycle(device);
        isIdle &&= result === 'complete' && device.transport.routes.length === 1;
      }
      if (isIdle) return;
    }
    throw new Error(`Devices still have work: roundCount=${MAX_SETTLING_ROUND_COUNT}`);
  }

  for (const editName of INITIAL_EDITS) await runEdit(devices[0], editName);
  for (const device of devices) await runCycle(device);
  for (const step of history) await runStep(step);
  await syncUntilIdle();

  const newDevice = await createEnabledDevice(cloud);
  await runCycle(newDevice);
  return { devices: [...devices, newDevice], log };
}
