import {useDispatch, useSelector} from 'react-redux';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectSettings} from '@redux/selectors/session';
import {settingsChanged} from '@redux/slices/settingsSlice';
import ChoiceRow from './ChoiceRow';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export default function WeekStartRow() {
  const {t, formatWeekday} = useLocalizer();
  const dispatch = useDispatch();
  const {weekStartDay} = useSelector(selectSettings);
  return (
    <ChoiceRow
      icon="calendar-today"
      title={t('settings.weekStart')}
      options={WEEKDAYS_FROM_MONDAY.map(value => ({
        value,
        title: formatWeekday(value),
      }))}
      value={weekStartDay}
      onSelect={value => dispatch(settingsChanged({weekStartDay: value}))}
    />
  );
}
