const RTL_LANGUAGE_CODES = ['ar', 'fa', 'he', 'ur'];

/** Stands in for react-native-localize. `languageTag` is like 'en-AE'. */
export function createFakeLocale({
  languageTag = 'en-AE',
  is24HourClock = true,
} = {}) {
  const settings = {languageTag, is24HourClock};
  return {
    getLocales() {
      const [languageCode, countryCode = 'AE'] =
        settings.languageTag.split('-');
      return [
        {
          languageCode,
          countryCode,
          languageTag: `${languageCode}-${countryCode}`,
          isRTL: RTL_LANGUAGE_CODES.includes(languageCode),
        },
      ];
    },
    uses24HourClock: () => settings.is24HourClock,
    setLanguageTag(value) {
      settings.languageTag = value;
    },
    set24HourClock(value) {
      settings.is24HourClock = value;
    },
  };
}
