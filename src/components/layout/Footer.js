import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, SPACING} from '@constants/theme';
import {createThemedStyles} from '@providers/ThemeProvider';
import Columns from './Columns';

/** Pins its buttons above the home indicator. */
export default function Footer({children}) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <View style={[styles.footer, {paddingBottom}]}>
      <Columns>{children}</Columns>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  footer: {
    paddingTop: SPACING.md,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
