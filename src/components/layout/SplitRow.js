import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/theme';
import {useTheme} from '@providers/ThemeProvider';

/** Puts `trailing` opposite the children, or below if they get under `minWidth`. */
export default function SplitRow({trailing, minWidth = 120, children}) {
  const flexBasis = minWidth * useTheme().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.leading, {flexBasis}]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // With flexShrink, Yoga would zero this basis and never wrap the row.
  leading: {flexGrow: 1, maxWidth: '100%'},
});
