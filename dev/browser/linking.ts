import type { Linking } from '../../src/services/linking';

export function createBrowserLinking(): Linking {
  return {
    async openSettings() {
      window.alert('A phone opens its Settings here. In a browser, use the site’s permissions.');
    },
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}
