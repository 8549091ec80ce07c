import {View} from 'react-native';
import HouseIllustration from '@components/charts/HouseIllustration';
import {useLocalizer} from '@providers/LocalizationProvider';
import {createThemedStyles} from '@providers/ThemeProvider';

export default function SplashScreen() {
  const styles = useStyles();
  const {t} = useLocalizer();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('launch.loading')}
      style={styles.screen}>
      <HouseIllustration size={132} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
