import {View} from 'react-native';
import AppText from '@components/text/AppText';
import {RADII} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import {createThemedStyles} from '@providers/ThemeProvider';

export default function CountPill({count, isUrgent = false}) {
  const styles = useStyles();
  const {formatNumber} = useLocalizer();
  return (
    <View style={[styles.pill, isUrgent && styles.urgent]}>
      <AppText
        variant="label"
        color={isUrgent ? 'onDangerFill' : 'neutralText'}
        maxFontSizeMultiplier={isUrgent ? 1 : undefined}
        isCentered>
        {formatNumber(count)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  pill: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.neutralBackground,
  },
  urgent: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 0,
    backgroundColor: colors.dangerFill,
  },
}));
