function formatConflict({code, conflict}, localizer) {
  const {formatDate, formatDateRange, formatTimeRange, t} = localizer;
  return code === 'workOverlap'
    ? {date: formatDate(conflict.date), times: formatTimeRange(conflict)}
    : {
        dates: formatDateRange(conflict),
        type: t(`leaveTypes.${conflict.type}`),
      };
}

/** Words a validation error `{code, max, conflict}` for the user. */
export function formatError(error, localizer) {
  return localizer.t(`errors.${error.code}`, {
    max: error.max && localizer.formatNumber(error.max),
    ...(error.conflict && formatConflict(error, localizer)),
  });
}

export function formatFirstError(errors, localizer) {
  return formatError(Object.values(errors)[0], localizer);
}
