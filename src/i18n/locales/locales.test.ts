import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns the English keys, with each plural in the forms that `language` has. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = flattenMessages(en).flatMap(([key]) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
  return [...new Set(keys)].sort();
}

/** Only the `other` form of a plural is compared, because the rest may spell out the count. */
function mapPlaceholders(messages) {
  const entries = flattenMessages(messages)
    .filter(([key]) => !/_(one|many)$/.test(key))
    .map(([key, text]) => [key, new Set(text.match(/(?<=\{\{)\w+/g))]);
  return Object.fromEntries(entries);
}

describe.each(Object.entries({ en, de, es, fr }))('%s', (language, messages) => {
  test('has every key in every plural form, and no other key', () => {
    const keys = flattenMessages(messages).map(([key]) => key);

    expect(keys.sort()).toEqual(listExpectedKeys(language));
  });
});

test.each(Object.entries({ de, es, fr }))(
  '%s uses the same placeholders as English',
  (_language, messages) => {
    expect(mapPlaceholders(messages)).toEqual(mapPlaceholders(en));
  },
);
