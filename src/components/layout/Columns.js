import {Children} from 'react';
import {View} from 'react-native';
import {SPACING} from '@constants/theme';
import {createThemedStyles} from '@providers/ThemeProvider';

/** Gives its children equal widths, and stacks them under large text. */
export default function Columns({children}) {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({fontScale}) => ({
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 120 * fontScale},
}));
