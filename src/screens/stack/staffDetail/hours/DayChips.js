import {useWindowDimensions, View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import {createThemedStyles} from '@providers/ThemeProvider';

const CHIP_INSET = 2;

const STATUS_ICONS = {
  worked: 'clock-check-outline',
  shortRest: 'clock-check-outline',
  leave: 'beach',
  future: 'minus',
  notEmployed: 'minus',
  off: 'circle-outline',
};

/** Only a day whose status is `off` can be selected. */
export default function DayChips({days, selectedDates, onToggle}) {
  const styles = useStyles();
  const {t, formatDate, formatDuration} = useLocalizer();

  // On a narrow phone, seven full-size targets need some of the sheet's padding.
  const spareWidth =
    useWindowDimensions().width - 2 * SPACING.xl - days.length * MIN_TOUCH_SIZE;
  const marginHorizontal = Math.min(-CHIP_INSET, spareWidth / 2);

  function renderDay({date, status, workedDay}) {
    const isSelected = selectedDates.includes(date);
    const isDisabled = status !== 'off';
    const idleColor = isDisabled ? 'textSecondary' : 'textPrimary';
    const color = isSelected ? 'onPrimary' : idleColor;
    const dateText = formatDate(date, 'weekdayDayMonth');
    const duration = workedDay && formatDuration(workedDay.workMinutes);
    return (
      <Touchable
        key={date}
        role="checkbox"
        label={
          isDisabled
            ? t(`hours.dayStatus.${status}`, {date: dateText, duration})
            : dateText
        }
        aria-checked={isSelected}
        isDisabled={isDisabled}
        onPress={() => onToggle(date)}
        style={styles.day}>
        <View
          style={[
            styles.chip,
            isSelected && styles.selected,
            isDisabled && styles.disabled,
          ]}>
          <AppText variant="label" color={color}>
            {formatDate(date, 'narrowWeekday')}
          </AppText>
          <AppText variant="heading" color={color}>
            {String(Number(date.slice(-2)))}
          </AppText>
          <Icon
            name={isSelected ? 'check-circle' : STATUS_ICONS[status]}
            size={16}
            color={color}
          />
        </View>
      </Touchable>
    );
  }

  return (
    <View style={[styles.days, {marginHorizontal}]}>{days.map(renderDay)}</View>
  );
}

const useStyles = createThemedStyles(({colors, fontScale}) => ({
  days: {flexDirection: 'row', flexWrap: 'wrap'},
  day: {width: fontScale > 1.5 ? '25%' : '14.28%', padding: CHIP_INSET},
  chip: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  disabled: {borderColor: colors.surface, backgroundColor: colors.surface},
}));
