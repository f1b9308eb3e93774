import type { SqlConnection } from '../database/sqlConnection';
import type { FileSharer } from './fileSharer';
import type { FileStorage } from './fileStorage';
import type { Haptics } from './haptics';
import type { ImageEncoder } from './imageEncoder';
import type { Linking } from './linking';
import type { Network } from './network';
import type { PhotoPicker } from './photoPicker';
import type { SettingsStorage } from './settingsStorage';
import type { TokenStorage } from './tokenStorage';

/** Everything that differs off the phone. Each entry point builds one and passes it to `App`. */
export interface AppServices {
  openSqlConnection(): Promise<SqlConnection>;
  settingsStorage: SettingsStorage;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  imageEncoder: ImageEncoder;
  photoPicker: PhotoPicker;
  fileSharer: FileSharer;
  linking: Linking;
  haptics: Haptics;
  network: Network;
  fetch: typeof fetch;
  apiBaseUrl: string;
  /** Returns a random lower-case UUID. */
  generateId(): string;
  /** Returns epoch milliseconds. */
  getCurrentTime(): number;
}
