import fc from 'fast-check';
import { DAY_MS } from '../support/testCloud';
import { EDITS, type EditName } from './edits';

export const DEVICE_COUNT = 3;

/** `targetIndex` picks one of the records that the device shows when the step runs. */
interface EditStep {
  kind: 'edit';
  deviceIndex: number;
  editName: EditName;
  targetIndex: number;
}

/** Interferes with the request of a cycle at `requestIndex`. `steps` run during that request. */
export interface Interference {
  requestIndex: number;
  timing: 'beforeRequest' | 'beforeResponse';
  steps: Step[];
  dropsConnection: boolean;
}

export type Step =
  | EditStep
  | { kind: 'sync'; deviceIndex: number; interference?: Interference }
  | { kind: 'skewClock'; deviceIndex: number; skewMs: number }
  | { kind: 'restart' | 'deleteCloudCopy'; deviceIndex: number }
  | { kind: 'expireTombstones' | 'backUpServer' | 'restoreServer' };

const deviceIndex = fc.nat(DEVICE_COUNT - 1);

const editStep = fc.record({
  kind: fc.constant('edit'),
  deviceIndex,
  editName: fc.constantFrom(...(Object.keys(EDITS) as EditName[])),
  targetIndex: fc.nat(11),
});

const syncStep = fc.record({ kind: fc.constant('sync'), deviceIndex });

const interferedSyncStep = fc.record({
  kind: fc.constant('sync'),
  deviceIndex,
  interference: fc.record({
    requestIndex: fc.nat(3),
    timing: fc.constantFrom('beforeRequest', 'beforeResponse'),
    steps: fc.array(fc.oneof(editStep, syncStep), { maxLength: 3 }),
    dropsConnection: fc.boolean(),
  }),
});

export const clockSkewStep: fc.Arbitrary<Step> = fc.record({
  kind: fc.constant('skewClock'),
  deviceIndex,
  skewMs: fc.constantFrom(0, DAY_MS, -DAY_MS, 240_000, -240_000),
});

export const serverResetStep: fc.Arbitrary<Step> = fc.oneof(
  fc.record({ kind: fc.constantFrom('backUpServer', 'restoreServer') }),
  fc.record({ kind: fc.constant('deleteCloudCopy'), deviceIndex }),
);

export const tombstoneExpiryStep: fc.Arbitrary<Step> = fc.constant({ kind: 'expireTombstones' });

/** Edits, cycles, network faults and restarts, mixed with `extraSteps`. */
export function createHistoryArbitrary(...extraSteps: fc.Arbitrary<Step>[]): fc.Arbitrary<Step[]> {
  const step = fc.oneof(
    { weight: 12, arbitrary: editStep },
    { weight: 4, arbitrary: syncStep },
    { weight: 6, arbitrary: interferedSyncStep },
    fc.record({ kind: fc.constant('restart'), deviceIndex }),
    ...extraSteps,
  );
  return fc.noBias(fc.array(step, { maxLength: 60, size: 'max' }));
}
