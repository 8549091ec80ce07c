import {View} from 'react-native';
import Chip from '@components/buttons/Chip';
import {SPACING} from '@constants/theme';
import {createThemedStyles} from '@providers/ThemeProvider';

/** `options` are `{value, title}`. `fillsWidth` gives them equal widths. */
export default function ChipGroup({
  label,
  options,
  value,
  onChange,
  fillsWidth = true,
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.value}
          title={option.title}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={fillsWidth && styles.stretched}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({fontScale}) => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  stretched: {
    flexGrow: 1,
    flexBasis: 84 * fontScale,
    paddingHorizontal: SPACING.sm,
  },
}));
