import {View} from 'react-native';
import {SPACING} from '@constants/theme';
import {createThemedStyles} from '@providers/ThemeProvider';

/** Puts `trailing` opposite the children, or below them when space runs out. */
export default function SplitRow({trailing, children}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.leading}>{children}</View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({fontScale}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // With flexShrink, Yoga would zero this basis and never wrap the row.
  leading: {flexGrow: 1, maxWidth: '100%', flexBasis: 120 * fontScale},
}));
