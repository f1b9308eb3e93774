import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { AppServices } from '../appServices';
import { createDeviceBilling } from './billing';
import { createDeviceCamera } from './camera';
import { createDeviceDocumentPicker } from './documentPicker';
import { createDeviceFileSharer } from './fileSharer';
import { createDeviceFileStorage } from './fileStorage';
import { createDeviceFrameExtractor } from './frameExtractor';
import { createDeviceHaptics } from './haptics';
import { createDeviceImageEncoder } from './imageEncoder';
import { createDeviceLinking } from './linking';
import { createDeviceNetwork } from './network';
import { createDevicePhotoPicker } from './photoPicker';
import { createDevicePrinter } from './printer';
import { createDeviceQrCodeReader } from './qrCodeReader';
import { openDeviceSqlConnection } from './sqlConnection';
import { createDeviceSystemAppearance } from './systemAppearance';
import { createDeviceTextRecognizer } from './textRecognizer';
import { createDeviceTokenStorage } from './tokenStorage';
import { createDeviceViewCapturer } from './viewCapturer';

export function createDeviceServices(apiBaseUrl: string): AppServices {
  const fileStorage = createDeviceFileStorage();
  return {
    openSqlConnection: openDeviceSqlConnection,
    settingsStorage: AsyncStorage,
    tokenStorage: createDeviceTokenStorage(AsyncStorage),
    fileStorage,
    imageEncoder: createDeviceImageEncoder(),
    photoPicker: createDevicePhotoPicker(),
    documentPicker: createDeviceDocumentPicker(),
    camera: createDeviceCamera(),
    frameExtractor: createDeviceFrameExtractor(fileStorage),
    qrCodeReader: createDeviceQrCodeReader(),
    textRecognizer: createDeviceTextRecognizer(),
    printer: createDevicePrinter(),
    viewCapturer: createDeviceViewCapturer(),
    fileSharer: createDeviceFileSharer(),
    billing: createDeviceBilling(),
    linking: createDeviceLinking(),
    haptics: createDeviceHaptics(),
    systemAppearance: createDeviceSystemAppearance(),
    network: createDeviceNetwork(),
    fetch,
    apiBaseUrl,
    generateId: randomUUID,
    getCurrentTime: Date.now,
  };
}
