import {Animated, View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {RADII, SPACING} from '@constants/theme';
import {MINUTES_PER_HOUR} from '@domain/calendar';
import {useLocalizer} from '@providers/LocalizationProvider';
import {createThemedStyles} from '@providers/ThemeProvider';
import {useAnimatedFraction} from './useAnimatedFraction';

const MIN_BAR_HEIGHT = 16;
const MAX_BAR_HEIGHT = 52;
const MIN_SCALE_MINUTES = 12 * MINUTES_PER_HOUR;
const MAX_FONT_SCALE = 1.3;

function WorkBar({workedDay, scaleMinutes}) {
  const styles = useStyles();
  const {formatNumber} = useLocalizer();
  const {isShortRest, workMinutes} = workedDay;
  const height = useAnimatedFraction(workMinutes / scaleMinutes).interpolate({
    inputRange: [0, 1],
    outputRange: [0, MAX_BAR_HEIGHT],
  });
  return (
    <>
      <AppText
        variant="label"
        weight="regular"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatNumber(Math.round((workMinutes / MINUTES_PER_HOUR) * 10) / 10)}
      </AppText>
      <Animated.View
        style={[styles.bar, isShortRest && styles.shortRest, {height}]}>
        {isShortRest && (
          <Icon name="weather-night" size={14} color="background" />
        )}
      </Animated.View>
    </>
  );
}

/** Each status has its own shape, so that colour is never the only cue. */
function DayMark({day, scaleMinutes}) {
  const styles = useStyles();
  if (day.workedDay) {
    return <WorkBar workedDay={day.workedDay} scaleMinutes={scaleMinutes} />;
  }
  if (day.status === 'leave') {
    return (
      <View style={[styles.bar, styles.leave]}>
        <Icon name="beach" size={16} color="successText" />
      </View>
    );
  }
  return <View style={day.status === 'off' ? styles.off : styles.future} />;
}

/** `days` are the seven days of a calendar week. Each is a button. */
export default function WeekChart({days, today, onDayPress}) {
  const styles = useStyles();
  const {t, formatDate, formatDuration} = useLocalizer();
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...days.map(day => day.workedDay?.workMinutes ?? 0),
  );

  return (
    <View style={styles.chart}>
      {days.map(day => (
        <Touchable
          key={day.date}
          label={t(`hours.dayStatus.${day.status}`, {
            date: formatDate(day.date, 'weekdayDayMonth'),
            duration:
              day.workedDay && formatDuration(day.workedDay.workMinutes),
          })}
          onPress={() => onDayPress(day)}
          style={styles.day}>
          <DayMark day={day} scaleMinutes={scaleMinutes} />
          <AppText
            variant="label"
            weight={day.date === today ? 'semiBold' : 'medium'}
            color={day.date === today ? 'primaryText' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}>
            {formatDate(day.date, 'narrowWeekday')}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // The negative margin gives seven 44-point targets room on a small phone.
  chart: {flexDirection: 'row', marginHorizontal: -SPACING.lg},
  day: {flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end'},
  weekday: {marginTop: SPACING.xs},
  bar: {
    width: 26,
    minHeight: MIN_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    backgroundColor: colors.primaryText,
  },
  shortRest: {backgroundColor: colors.warningFill},
  leave: {height: 26, backgroundColor: colors.successBackground},
  off: {
    width: 26,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.inputBorder,
  },
  future: {
    width: 8,
    height: 8,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
}));
