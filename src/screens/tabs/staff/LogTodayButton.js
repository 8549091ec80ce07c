import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Badge from '@components/feedback/Badge';
import {formatFirstError} from '@components/forms/errorMessages';
import {useLoggedToast} from '@components/hours/useLoggedToast';
import Row from '@components/layout/Row';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useToast} from '@providers/ToastProvider';
import {selectToday} from '@redux/selectors/session';
import {selectCalendarDay, selectUsualShifts} from '@redux/selectors/work';
import {addWorkEntries} from '@redux/thunks/records';
import {isolateText} from '@translations/recordFormatters';

export default function LogTodayButton({staff}) {
  const localizer = useLocalizer();
  const {t, formatDate, formatDuration, formatList, formatTimeRange} =
    localizer;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const showLoggedToast = useLoggedToast();
  const staffId = staff.id;
  const today = useSelector(selectToday);
  const {status, workedDay} = useSelector(state =>
    selectCalendarDay(state, staffId, today),
  );
  const usualShifts = useSelector(state => selectUsualShifts(state, staffId));

  function handleLogUsualDay() {
    const valuesList = usualShifts.map(shift => ({...shift, date: today}));
    const {records, errors} = dispatch(addWorkEntries(staffId, valuesList));
    if (records) {
      showLoggedToast(
        t('logToday.toast', {name: isolateText(staff.name)}),
        records,
      );
    } else if (errors) {
      showToast({
        tone: 'danger',
        title: t('logToday.failed'),
        message: formatFirstError(errors, localizer),
      });
    }
  }

  const handleOpenDay = () =>
    navigation.navigate(ROUTES.staffDetail, {
      staffId,
      segment: 'hours',
      openDate: today,
    });

  const handleOpenForm = () =>
    navigation.navigate(ROUTES.workEntryForm, {staffId, date: today});

  const renderButton = buttonProps => (
    <Button
      variant="inset"
      label={formatList([buttonProps.title, staff.name])}
      {...buttonProps}
    />
  );

  if (workedDay) {
    return renderButton({
      icon: workedDay.isShortRest ? 'weather-night' : 'check-circle-outline',
      color: workedDay.isShortRest ? 'warningText' : 'successText',
      title: t(
        workedDay.isShortRest ? 'logToday.loggedShortRest' : 'logToday.logged',
        {
          duration: formatDuration(workedDay.workMinutes),
        },
      ),
      onPress: handleOpenDay,
    });
  }
  if (status === 'leave' || status === 'notEmployed') {
    const badge =
      status === 'leave'
        ? {icon: 'beach', text: t('logToday.onLeave')}
        : {
            icon: 'calendar',
            text: t('logToday.startsOn', {date: formatDate(staff.startDate)}),
          };
    return (
      <Row>
        <Badge tone="neutral" {...badge} />
      </Row>
    );
  }
  const hasHistory = usualShifts.length > 0;
  return renderButton({
    icon: 'clock-plus-outline',
    title: hasHistory
      ? t('logToday.withTimes', {
          times: formatList(usualShifts.map(formatTimeRange)),
        })
      : t('logToday.action'),
    onPress: hasHistory ? handleLogUsualDay : handleOpenForm,
  });
}
