export function createLayoutDirection({i18nManager}) {
  return {
    /** Fixed from the moment that the app loads. */
    getDirection: () => (i18nManager.isRTL ? 'rtl' : 'ltr'),

    setDirectionForNextLaunch(direction) {
      // Without allowRTL(false), an Arabic phone would mirror English too.
      i18nManager.allowRTL(direction === 'rtl');
      i18nManager.forceRTL(direction === 'rtl');
    },
  };
}
