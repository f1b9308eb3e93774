import { createI18n } from './createI18n';

test.each([
  ['en-GB', 1, '1 box'],
  ['en-GB', 1200, '1,200 boxes'],
  ['de-DE', 1200, '1.200 Kisten'],
  ['es', 2, '2 cajas'],
  ['fr-CA', 0, '0 boîte'],
])('formats a count in %s (%d)', (languageTag, count, expectedText) => {
  expect(createI18n(languageTag).t('common.boxCount', { count })).toBe(expectedText);
});

test('formats a date in the active language', () => {
  const text = createI18n('de').t('boxes.detail.registered', { date: new Date(2027, 0, 4) });

  expect(text).toBe('Seit 04.01.2027');
});

test.each(['<b>&', '{{count}}', '$t(common.save)', '$& $1'])(
  'inserts the name %p as plain text',
  (name) => {
    const text = createI18n('en').t('boxes.space.deleteTitle', { name, count: 2 });

    expect(text).toBe(`Delete ${name} and its 2 boxes?`);
  },
);
