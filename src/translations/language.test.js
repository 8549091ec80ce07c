import {
  getLanguageDirection,
  resolveLanguage,
  resolveLocaleTag,
} from './language';

function createLocales(languageTags) {
  return languageTags.map(languageTag => {
    const [languageCode, countryCode] = languageTag.split('-');
    return {languageCode, countryCode};
  });
}

test.each([
  ['system', ['ar-AE', 'en-US'], 'ar'],
  ['system', ['ja-JP'], 'ja'],
  ['system', ['fr-FR', 'ar-MA'], 'ar'],
  ['system', ['ur-PK'], 'en'],
  ['system', [], 'en'],
  ['en', ['ar-AE'], 'en'],
  ['ja', ['en-AE'], 'ja'],
])(
  'the setting %s on a phone with %j gives %s',
  (setting, languageTags, expected) => {
    expect(resolveLanguage(setting, createLocales(languageTags))).toBe(
      expected,
    );
  },
);

test.each([
  ['en', ['en-US'], 'en-US'],
  ['en', ['en-AE'], 'en-GB'],
  ['en', ['ar-AE', 'en-US'], 'en-GB'],
  ['en', ['ja-JP'], 'en-GB'],
  ['ar', ['ar-SA'], 'ar-AE-u-nu-latn'],
  ['ja', ['en-US'], 'ja-JP'],
])(
  '%s on a phone with %j formats as %s',
  (language, languageTags, expected) => {
    expect(resolveLocaleTag(language, createLocales(languageTags))).toBe(
      expected,
    );
  },
);

test.each([
  ['en', 'ltr'],
  ['ar', 'rtl'],
  ['ja', 'ltr'],
])('the direction of %s is %s', (language, expected) => {
  expect(getLanguageDirection(language)).toBe(expected);
});
