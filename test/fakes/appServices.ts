import { randomUUID } from 'node:crypto';
import type { AppServices } from '../../src/services/appServices';
import { createFakeBilling } from './billing';
import { createFakeCamera } from './camera';
import { createFakeDocumentPicker } from './documentPicker';
import { createFakeFileSharer } from './fileSharer';
import { createFakeFileStorage } from './fileStorage';
import { createFakeFrameExtractor } from './frameExtractor';
import { createFakeHaptics } from './haptics';
import { createFakeImageEncoder } from './imageEncoder';
import { createFakeLinking } from './linking';
import { createFakeNetwork } from './network';
import { createFakePhotoPicker } from './photoPicker';
import { createFakePrinter } from './printer';
import { createFakeQrCodeReader } from './qrCodeReader';
import { createFakeSettingsStorage } from './settingsStorage';
import { createFakeSqlConnection } from './sqlConnection';
import { createFakeTextRecognizer } from './textRecognizer';
import { createFakeTokenStorage } from './tokenStorage';
import { createFakeViewCapturer } from './viewCapturer';

export type FakeServices = ReturnType<typeof createFakeServices>;

const rejectRequest: typeof fetch = async () => {
  throw new Error('No backend: pass a fake backend’s fetch in services');
};

/** One fake device, as after a fresh install. */
export function createFakeServices() {
  const fileStorage = createFakeFileStorage();
  const sqlConnection = createFakeSqlConnection();
  const services = {
    openSqlConnection: async () => sqlConnection,
    settingsStorage: createFakeSettingsStorage(),
    tokenStorage: createFakeTokenStorage(),
    fileStorage,
    imageEncoder: createFakeImageEncoder(fileStorage),
    photoPicker: createFakePhotoPicker(fileStorage),
    documentPicker: createFakeDocumentPicker(fileStorage),
    camera: createFakeCamera(),
    frameExtractor: createFakeFrameExtractor(fileStorage),
    qrCodeReader: createFakeQrCodeReader(),
    textRecognizer: createFakeTextRecognizer(),
    printer: createFakePrinter(fileStorage),
    viewCapturer: createFakeViewCapturer(fileStorage),
    fileSharer: createFakeFileSharer(fileStorage),
    billing: createFakeBilling(),
    linking: createFakeLinking(),
    haptics: createFakeHaptics(),
    systemAppearance: { setColorScheme() {} },
    network: createFakeNetwork(),
    fetch: rejectRequest,
    apiBaseUrl: 'https://api.whichbox.test',
    generateId: (): string => randomUUID(),
    getCurrentTime: () => Date.now(),
  } satisfies AppServices;
  return { ...services, sqlConnection };
}
