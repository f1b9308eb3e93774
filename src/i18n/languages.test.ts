import { selectLanguageTag } from './languages';

function buildLocales(...languageTags) {
  return languageTags.map((languageTag) => ({
    languageTag,
    languageCode: languageTag.slice(0, 2),
  }));
}

test('follows the first supported device language', () => {
  expect(selectLanguageTag('system', buildLocales('ja-JP', 'de-AT', 'en-US'))).toBe('de-AT');
});

test('falls back to English when no device language is supported', () => {
  expect(selectLanguageTag('system', buildLocales('ja-JP'))).toBe('en');
});

test('prefers the chosen language to the device language', () => {
  expect(selectLanguageTag('fr', buildLocales('de-DE'))).toBe('fr');
});

test('keeps the device region of the chosen language', () => {
  expect(selectLanguageTag('en', buildLocales('de-DE', 'en-GB'))).toBe('en-GB');
});
