import {LANGUAGES} from '@constants/options';

const DEFAULT_LOCALE_TAGS = {
  en: 'en-GB',
  // The UAE writes Western digits.
  ar: 'ar-AE-u-nu-latn',
  ja: 'ja-JP',
};

/** `systemLocales` is the result of react-native-localize's getLocales(). */
export function resolveLanguage(languageSetting, systemLocales) {
  if (languageSetting !== 'system') {
    return languageSetting;
  }
  const languageCodes = systemLocales.map(locale => locale.languageCode);
  return languageCodes.find(code => LANGUAGES.includes(code)) ?? 'en';
}

/** Returns the locale tag that formats dates and numbers in `language`. */
export function resolveLocaleTag(language, systemLocales) {
  const englishCountryCode = systemLocales.find(
    locale => locale.languageCode === 'en',
  )?.countryCode;
  // The UAE puts the day first. Older Android versions lack en-AE, and an Arabic
  // phone there often lists en-US second.
  const isInUae = systemLocales.some(locale => locale.countryCode === 'AE');
  return language === 'en' && englishCountryCode && !isInUae
    ? `en-${englishCountryCode}`
    : DEFAULT_LOCALE_TAGS[language];
}

export function getLanguageDirection(language) {
  return language === 'ar' ? 'rtl' : 'ltr';
}
