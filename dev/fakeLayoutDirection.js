const DEFAULT_PREFERENCES = {isAllowed: true, isForced: false};

/**
 * Stands in for React Native's I18nManager. `isRTL` changes only at a launch:
 * on creation and on `relaunch`. `onChange` receives the stored `preferences`.
 */
export function createFakeI18nManager({
  locale,
  preferences = DEFAULT_PREFERENCES,
  onChange,
}) {
  let storedPreferences = preferences;
  let isLosingPreferences = false;

  function storePreferences(changes) {
    if (!isLosingPreferences) {
      storedPreferences = {...storedPreferences, ...changes};
      onChange?.(storedPreferences);
    }
  }

  function resolveIsRTL() {
    const {isAllowed, isForced} = storedPreferences;
    return isForced || (isAllowed && locale.getLocales()[0].isRTL);
  }

  const i18nManager = {
    isRTL: resolveIsRTL(),
    getConstants: () => ({isRTL: i18nManager.isRTL}),
    allowRTL: isAllowed => storePreferences({isAllowed}),
    forceRTL: isForced => storePreferences({isForced}),

    getPreferences: () => storedPreferences,
    relaunch() {
      i18nManager.isRTL = resolveIsRTL();
    },
    /** Drops writes, as when Android's restart kills the process too early. */
    setLosingPreferences(value) {
      isLosingPreferences = value;
    },
  };
  return i18nManager;
}

/** Stands in for the default export of react-native-restart. */
export function createFakeRestart({onRestart} = {}) {
  let restartCount = 0;
  return {
    restart() {
      restartCount += 1;
      onRestart?.();
    },
    getRestartCount: () => restartCount,
  };
}
