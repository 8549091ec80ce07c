import {memo} from 'react';
import {useSelector} from 'react-redux';
import DetailRow from '@components/cards/DetailRow';
import PreviewCard from '@components/cards/PreviewCard';
import Banner from '@components/feedback/Banner';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import {LEAVE_APPEARANCE} from '@constants/leaveAppearance';
import {isAfterEmployment, listEmploymentYears} from '@domain/employment';
import {calculateLeaveBalance} from '@domain/leaveBalance';
import {listRecordsInRange} from '@domain/partitions';
import {validateLeaveEntry} from '@domain/recordValidation';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectAnnualLeaveDays} from '@redux/selectors/reference';
import {selectWorkLog} from '@redux/selectors/work';

function listWarnings({staff, partitionsByYear}, entry) {
  return [
    entry.startDate < staff.startDate && 'beforeStart',
    isAfterEmployment(staff, entry.endDate) && 'afterEnd',
    listRecordsInRange(partitionsByYear, entry).length > 0 && 'hasWork',
  ].filter(Boolean);
}

/** The day count and the balances as they would be after a save. */
function LeavePreview({staffId, entryId, ...values}) {
  const {t, formatDateRange, formatDayCount} = useLocalizer();

  const workLog = useSelector(state => selectWorkLog(state, staffId));
  const annualLeaveDays = useSelector(selectAnnualLeaveDays);
  const otherEntries = workLog.leaveEntries.filter(({id}) => id !== entryId);
  const {fields: entry} = validateLeaveEntry(values, otherEntries);
  const cardProps = {
    ...LEAVE_APPEARANCE[values.type],
    caption: t('leave.daysInEntry'),
  };

  function renderBalance(year) {
    const {annualRemainingDays, sickUsedDays} = calculateLeaveBalance({
      staff: workLog.staff,
      leaveEntries: [...otherEntries, entry],
      annualLeaveDays,
      referenceDate: year.startDate,
    });
    const dayCount =
      entry.type === 'annual' ? annualRemainingDays : sickUsedDays;
    return (
      <Stack key={year.startDate}>
        <DetailRow
          label={t(`leave.afterEntry.${entry.type}`)}
          value={formatDayCount(dayCount)}
          valueColor={dayCount < 0 ? 'dangerText' : 'textPrimary'}
        />
        <AppText variant="caption" color="textSecondary">
          {formatDateRange(year)}
        </AppText>
      </Stack>
    );
  }

  if (!entry) {
    return <PreviewCard {...cardProps} value={null} />;
  }
  return (
    <>
      <PreviewCard {...cardProps} value={formatDayCount(entry.days)}>
        {listEmploymentYears(workLog.staff, entry).map(renderBalance)}
      </PreviewCard>
      {listWarnings(workLog, entry).map(warning => (
        <Banner
          key={warning}
          tone="warning"
          message={t(`leave.warnings.${warning}`)}
        />
      ))}
    </>
  );
}

export default memo(LeavePreview);
