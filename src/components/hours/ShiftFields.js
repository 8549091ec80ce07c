import {useState} from 'react';
import {View} from 'react-native';
import Chip from '@components/buttons/Chip';
import DateTimeField from '@components/inputs/DateTimeField';
import Field from '@components/inputs/Field';
import TextBox from '@components/inputs/TextBox';
import Columns from '@components/layout/Columns';
import {SPACING} from '@constants/theme';
import {parseDecimal} from '@domain/numberInput';
import {isOvernight} from '@domain/workHours';
import {useLocalizer} from '@providers/LocalizationProvider';
import {createThemedStyles} from '@providers/ThemeProvider';

const COMMON_BREAK_MINUTES = [0, 30, 60, 120];

/** Returns `shift` as form values, in which the break is the typed text. */
export function toShiftValues({start, end, breakMinutes}) {
  return {start, end, breakMinutes: String(breakMinutes)};
}

/** Start, end and break. `onChange` gets the changed part of `shift`. */
export default function ShiftFields({shift, timeError, breakError, onChange}) {
  const styles = useStyles();
  const {t, formatNumber} = useLocalizer();
  const [isBreakFocused, setIsBreakFocused] = useState(false);

  return (
    <>
      <Field error={timeError}>
        <Columns>
          <DateTimeField
            mode="time"
            label={t('fields.start')}
            value={shift.start}
            onChange={start => onChange({start})}
          />
          <DateTimeField
            mode="time"
            label={t('fields.end')}
            value={shift.end}
            suffix={isOvernight(shift) ? t('hours.nextDay') : undefined}
            onChange={end => onChange({end})}
          />
        </Columns>
      </Field>
      <Field
        label={t('fields.break')}
        isFocused={isBreakFocused}
        error={breakError}>
        <View style={styles.breakRow}>
          {COMMON_BREAK_MINUTES.map(minutes => (
            <Chip
              key={minutes}
              title={formatNumber(minutes)}
              label={t('format.minutes', {minutes})}
              isSelected={parseDecimal(shift.breakMinutes) === minutes}
              onPress={() => onChange({breakMinutes: String(minutes)})}
              style={styles.chip}
            />
          ))}
          <TextBox
            label={t('fields.break')}
            inputMode="numeric"
            selectTextOnFocus
            value={shift.breakMinutes}
            onChange={breakMinutes => onChange({breakMinutes})}
            isFocused={isBreakFocused}
            onFocusChange={setIsBreakFocused}
            isInvalid={Boolean(breakError)}
            style={styles.breakInput}
          />
        </View>
      </Field>
    </>
  );
}

const useStyles = createThemedStyles(({fontScale}) => ({
  breakRow: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  chip: {minWidth: 48, paddingHorizontal: SPACING.md},
  breakInput: {flexGrow: 1, width: 60 * fontScale},
}));
