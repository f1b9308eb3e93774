import type { Linking } from '../../src/services/linking';

export const SYSTEM_SETTINGS_URL = 'app-settings:';

export interface FakeLinking extends Linking {
  /** `openSettings` is recorded as `SYSTEM_SETTINGS_URL`. */
  openedUrls: string[];
}

export function createFakeLinking(): FakeLinking {
  const openedUrls: string[] = [];

  async function openUrl(url: string) {
    openedUrls.push(url);
  }

  return { openedUrls, openUrl, openSettings: () => openUrl(SYSTEM_SETTINGS_URL) };
}
