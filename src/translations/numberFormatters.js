import {MINUTES_PER_DAY, MINUTES_PER_HOUR} from '@domain/calendar';

export function createNumberFormatters({t, localeTag}) {
  const decimalFormatter = new Intl.NumberFormat(localeTag, {
    maximumFractionDigits: 2,
  });
  const amountFormatter = new Intl.NumberFormat(localeTag, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const formatNumber = number => decimalFormatter.format(number);

  /** Exact to the minute, so that rounding cannot hide a short rest. */
  function formatDuration(totalMinutes) {
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    const hours = (totalMinutes - minutes) / MINUTES_PER_HOUR;
    if (hours === 0 && minutes > 0) {
      return t('format.minutes', {minutes});
    }
    if (minutes === 0 || minutes === 30) {
      return t('format.hours', {
        hours: formatNumber(totalMinutes / MINUTES_PER_HOUR),
      });
    }
    return t('format.hoursMinutes', {hours: formatNumber(hours), minutes});
  }

  /** From two days on, minutes no longer matter and hours are hard to read. */
  function formatRestDuration(totalMinutes) {
    const count = Math.floor(totalMinutes / MINUTES_PER_DAY);
    const hours = Math.floor(
      (totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR,
    );
    if (count < 2) {
      return formatDuration(totalMinutes);
    }
    const days = t('units.days', {count});
    return hours === 0 ? days : t('format.daysHours', {days, hours});
  }

  return {
    formatNumber,
    formatDuration,
    formatRestDuration,
    /** Some plural forms omit the number, and with it a minus sign. */
    formatDayCount: count =>
      count < 0
        ? t('units.negativeDays', {count: -count, number: formatNumber(count)})
        : t('units.days', {count}),
    formatMoney: (amount, currency) =>
      t('format.money', {currency, amount: amountFormatter.format(amount)}),
  };
}
