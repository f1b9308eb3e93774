import type { Page } from '@playwright/test';

/** A phone with a notch and a home indicator, and the smallest phone, in points. */
const DEVICES = {
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  320: { height: 568, insets: { top: 20, bottom: 0 } },
};

export const VARIANTS = {
  dark: { colorScheme: 'dark', width: 390, locale: 'en-US' },
  light: { colorScheme: 'light', width: 390, locale: 'en-US' },
  small: { colorScheme: 'light', width: 320, locale: 'en-US' },
  german: { colorScheme: 'dark', width: 320, locale: 'de-DE' },
} as const;

export type VariantName = keyof typeof VARIANTS;

/** Returns a function that changes the system's settings under the running app. */
export async function createVariantSwitch(page: Page) {
  const session = await page.context().newCDPSession(page);

  return async function applyVariant(variantName: VariantName) {
    const { colorScheme, width, locale } = VARIANTS[variantName];
    const { height, insets } = DEVICES[width];
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate(setBrowserLocale, locale);
    await page.evaluate(waitForStableDocument);
  };
}

function setBrowserLocale(locale: string) {
  if (navigator.language === locale) return;
  Object.defineProperties(navigator, {
    language: { value: locale, configurable: true },
    languages: { value: [locale], configurable: true },
  });
  window.dispatchEvent(new Event('languagechange'));
}

/** Waits for a run of frames without a DOM mutation. An endless animation hits the frame limit. */
async function waitForStableDocument() {
  const requiredStableFrameCount = 15;
  const maxFrameCount = 90;
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  for (
    let index = 0;
    index < maxFrameCount && stableFrameCount < requiredStableFrameCount;
    index++
  ) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
  }
  observer.disconnect();
}
