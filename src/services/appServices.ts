import type { SqlConnection } from '../database/sqlConnection';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { DocumentPicker } from './documentPicker';
import type { FileSharer } from './fileSharer';
import type { FileStorage } from './fileStorage';
import type { FrameExtractor } from './frameExtractor';
import type { Haptics } from './haptics';
import type { ImageEncoder } from './imageEncoder';
import type { Linking } from './linking';
import type { Network } from './network';
import type { PhotoPicker } from './photoPicker';
import type { Printer } from './printer';
import type { QrCodeReader } from './qrCodeReader';
import type { SettingsStorage } from './settingsStorage';
import type { SystemAppearance } from './systemAppearance';
import type { TextRecognizer } from './textRecognizer';
import type { TokenStorage } from './tokenStorage';
import type { ViewCapturer } from './viewCapturer';

/** Everything that differs off the phone. Each entry point builds one and passes it to `App`. */
export interface AppServices {
  openSqlConnection(): Promise<SqlConnection>;
  settingsStorage: SettingsStorage;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  imageEncoder: ImageEncoder;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  camera: Camera;
  frameExtractor: FrameExtractor;
  qrCodeReader: QrCodeReader;
  textRecognizer: TextRecognizer;
  printer: Printer;
  viewCapturer: ViewCapturer;
  fileSharer: FileSharer;
  billing: Billing;
  linking: Linking;
  haptics: Haptics;
  systemAppearance: SystemAppearance;
  network: Network;
  fetch: typeof fetch;
  /** Empty in a build without a server address. */
  apiBaseUrl: string;
  /** Returns a random lower-case UUID. */
  generateId(): string;
  /** Returns epoch milliseconds. */
  getCurrentTime(): number;
}
