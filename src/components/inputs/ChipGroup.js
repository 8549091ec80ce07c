import {StyleSheet, View} from 'react-native';
import Chip from '@components/buttons/Chip';
import {SPACING} from '@constants/theme';

/** `options` are `{value, title}`. `fillsWidth` stretches the chips. */
export default function ChipGroup({
  label,
  options,
  value,
  onChange,
  fillsWidth = true,
}) {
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

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  stretched: {flexGrow: 1},
});
