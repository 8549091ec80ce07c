// Checks the app's and the report's JSON files against each other and the code.
import fs from 'node:fs';
import path from 'node:path';
import {LANGUAGES} from '@constants/options';
import {createI18n} from './i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLURAL_CATEGORIES = {
  en: ['one', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
  ja: ['other'],
};

function flattenTexts(group, prefix) {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Returns each text of `language` under the key that the code passes to `t`. */
function getTexts(language) {
  const {translation, report} =
    createI18n(language).getDataByLanguage(language);
  return Object.fromEntries([
    ...flattenTexts(translation, ''),
    ...flattenTexts(report, 'report:'),
  ]);
}

const ENGLISH_TEXTS = getTexts('en');

describe.each(LANGUAGES)('%s', language => {
  const texts = getTexts(language);
  const expectedKeys = Object.keys(ENGLISH_TEXTS).flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? PLURAL_CATEGORIES[language].map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : key,
  );

  test('has every key and plural form', () => {
    expect(expectedKeys.filter(key => !(key in texts))).toEqual([]);
  });

  test('has no extra key', () => {
    expect(
      Object.keys(texts).filter(key => !expectedKeys.includes(key)),
    ).toEqual([]);
  });

  test('has the placeholders and tags of the English text', () => {
    const mismatches = Object.entries(texts).filter(([key, text]) => {
      const englishText =
        ENGLISH_TEXTS[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
      // A zero, singular or dual form may spell out its count.
      const optionalToken = /_(zero|one|two)$/.test(key) ? '{{count}}' : null;
      const joinTokens = source =>
        (source.match(/{{.*?}}|<\/?\w+>/g) ?? [])
          .filter(token => token !== optionalToken)
          .sort()
          .join();
      return joinTokens(text) !== joinTokens(englishText);
    });

    expect(mismatches).toEqual([]);
  });
});

describe('the code in src/', () => {
  const sourceCode = fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(name => name.endsWith('.js') && !name.endsWith('.test.js'))
    .map(name => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join('\n');
  const listMatches = pattern =>
    Array.from(sourceCode.matchAll(pattern), match => match[1]);
  const getGroup = key => key.split(/[.:]/)[0];

  const definedKeys = [
    ...new Set(
      Object.keys(ENGLISH_TEXTS).map(key => key.replace(PLURAL_SUFFIX, '')),
    ),
  ];
  const groups = new Set(definedKeys.map(getGroup));
  const isInGroup = key => groups.has(getGroup(key));

  // A key is the first argument of `t`, or any string that starts with a group.
  const literalKeys = [
    ...listMatches(/\bt\(\s*'([^']+)'/g),
    ...listMatches(/['"](\w+[.:][\w.]+)['"]/g).filter(isInGroup),
  ];
  // Each `${…}` of a template literal stands for one key segment.
  const keyPatterns = listMatches(/`(\w+[.:][^`]*)`/g)
    .filter(template => isInGroup(template) && template.includes('${'))
    .map(template =>
      template.replace(/\${.*?}/g, '\\w+').replaceAll('.', '\\.'),
    )
    .map(pattern => new RegExp(`^${pattern}$`));

  // With `returnObjects`, a literal key names a whole group.
  const isNamedBy = (key, literalKey) =>
    key === literalKey || getGroup(key) === literalKey;

  test('uses only literal keys that exist', () => {
    const missingKeys = literalKeys.filter(
      literalKey => !definedKeys.some(key => isNamedBy(key, literalKey)),
    );

    expect(missingKeys).toEqual([]);
  });

  test('uses only key templates that match a key', () => {
    expect(
      keyPatterns.filter(
        pattern => !definedKeys.some(key => pattern.test(key)),
      ),
    ).toEqual([]);
  });

  test('uses every key', () => {
    const unusedKeys = definedKeys.filter(
      key =>
        !literalKeys.some(literalKey => isNamedBy(key, literalKey)) &&
        !keyPatterns.some(pattern => pattern.test(key)),
    );

    expect(unusedKeys).toEqual([]);
  });
});
