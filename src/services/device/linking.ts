import { openSettings, openURL } from 'expo-linking';
import type { Linking } from '../linking';

export function createDeviceLinking(): Linking {
  return {
    openSettings,
    async openUrl(url) {
      await openURL(url);
    },
  };
}
