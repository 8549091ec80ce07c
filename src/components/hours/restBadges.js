// Each function returns the props of a Badge.

export function getDailyRestBadge(
  {isShortRest, restMinutes},
  {t, formatDuration},
) {
  return isShortRest
    ? {
        tone: 'warning',
        icon: 'weather-night',
        text: t('rest.shortRestOf', {duration: formatDuration(restMinutes)}),
      }
    : {
        tone: 'success',
        icon: 'check-circle-outline',
        text: t('restResults.ok'),
      };
}

export function getWeeklyRestBadge({meetsWeeklyRestMinimum}, {t}) {
  return meetsWeeklyRestMinimum
    ? {
        tone: 'success',
        icon: 'check-circle-outline',
        text: t('restResults.weeklyOk'),
      }
    : {
        tone: 'warning',
        icon: 'calendar-alert',
        text: t('restResults.weeklyShort'),
      };
}
