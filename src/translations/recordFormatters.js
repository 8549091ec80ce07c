/** Keeps the direction of user-entered `text` from reordering its sentence. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}

export function createRecordFormatters({t, formatDate}) {
  const formatRole = ({role, roleOther}) => roleOther ?? t(`roles.${role}`);
  return {
    formatRole,
    formatList: items => items.join(t('format.listSeparator')),
    /** Returns the role and the employment dates, in the date style `style`. */
    formatEmployment: (staff, style) =>
      t(staff.endDate ? 'staff.roleAndPeriod' : 'staff.roleSince', {
        role: staff.roleOther
          ? isolateText(staff.roleOther)
          : formatRole(staff),
        start: formatDate(staff.startDate, style),
        end: staff.endDate && formatDate(staff.endDate, style),
      }),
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
