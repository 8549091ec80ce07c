import ar from '@translations/report/ar.json';
import en from '@translations/report/en.json';
import ja from '@translations/report/ja.json';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key
      : listKeys(value, `${prefix}${key}.`),
  );
}

test.each([
  ['ar', ar],
  ['ja', ja],
])(
  'the report in %s has every key and plural form',
  (language, translations) => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = listKeys(en).flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category =>
            key.replace(PLURAL_SUFFIX, `_${category}`),
          )
        : key,
    );
    expect(new Set(listKeys(translations))).toEqual(new Set(expectedKeys));
  },
);
