import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import SaveFailureBanner from '@components/feedback/SaveFailureBanner';
import {createThemedStyles} from '@providers/ThemeProvider';

export default function Screen({header, isGrouped = false, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View style={[styles.screen, isGrouped && styles.grouped, insetStyle]}>
      {header}
      <SaveFailureBanner />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  grouped: {backgroundColor: colors.groupedBackground},
}));
