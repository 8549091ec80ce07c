// Hermes has no Intl.PluralRules, which i18next needs for the Arabic forms.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import ar from './ar.json';
import en from './en.json';
import ja from './ja.json';
import arReport from './report/ar.json';
import enReport from './report/en.json';
import jaReport from './report/ja.json';

/** Returns an i18next instance that is fixed to `language` and ready to use. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      ar: {translation: ar, report: arReport},
      en: {translation: en, report: enReport},
      ja: {translation: ja, report: jaReport},
    },
    // React Native does not parse text as markup, and the PDF template escapes.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
