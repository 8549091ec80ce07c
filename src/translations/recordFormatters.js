/** Keeps the direction of user-entered `text` from reordering its sentence. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}

export function createRecordFormatters({t}) {
  return {
    formatRole: ({role, roleOther}) => roleOther ?? t(`roles.${role}`),
    formatDeadlineLabel: ({label, type}) => label || t(`deadlineTypes.${type}`),
    formatServiceLength({years, months, days}) {
      const parts = [
        years > 0 && t('units.years', {count: years}),
        months > 0 && t('units.months', {count: months}),
        days > 0 && t('units.days', {count: days}),
      ];
      return parts.filter(Boolean).join(t('format.durationSeparator'));
    },
  };
}
