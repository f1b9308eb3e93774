import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppServices } from '../../src/services/appServices';
import { createDeviceDocumentPicker } from '../../src/services/device/documentPicker';
import { createDeviceNetwork } from '../../src/services/device/network';
import { createDevicePhotoPicker } from '../../src/services/device/photoPicker';
import { createDeviceQrCodeReader } from '../../src/services/device/qrCodeReader';
import { createBrowserCamera } from './camera';
import { createBrowserFileSharer } from './fileSharer';
import { createBrowserFileStorage } from './fileStorage';
import { createBrowserFrameExtractor } from './frameExtractor';
import { createBrowserImageEncoder } from './imageEncoder';
import { createBrowserLinking } from './linking';
import { createBrowserPrinter } from './printer';
import { openBrowserSqlConnection } from './sqlConnection';
import { polyfillTextInputState } from './textInputState';
import { createBrowserTextRecognizer } from './textRecognizer';
import { createBrowserTokenStorage } from './tokenStorage';
import { createBrowserViewCapturer } from './viewCapturer';

/** Uses the phone's implementation of each service that works in a browser. */
export async function createBrowserServices(
  apiBaseUrl: string,
): Promise<Omit<AppServices, 'billing'>> {
  polyfillTextInputState();
  return {
    openSqlConnection: openBrowserSqlConnection,
    settingsStorage: AsyncStorage,
    tokenStorage: createBrowserTokenStorage(),
    fileStorage: await createBrowserFileStorage(),
    imageEncoder: createBrowserImageEncoder(),
    photoPicker: createDevicePhotoPicker(),
    documentPicker: createDeviceDocumentPicker(),
    camera: createBrowserCamera(),
    frameExtractor: createBrowserFrameExtractor(),
    qrCodeReader: createDeviceQrCodeReader(),
    textRecognizer: createBrowserTextRecognizer(),
    printer: createBrowserPrinter(),
    viewCapturer: createBrowserViewCapturer(),
    fileSharer: createBrowserFileSharer(),
    linking: createBrowserLinking(),
    haptics: { playFeedback() {} },
    systemAppearance: { setColorScheme() {} },
    network: createDeviceNetwork(),
    fetch: fetch.bind(window),
    apiBaseUrl,
    generateId: () => crypto.randomUUID(),
    getCurrentTime: () => Date.now(),
  };
}
