import {ActivityIndicator, View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import Row from '@components/layout/Row';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {RADII, SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import {createThemedStyles, useTheme} from '@providers/ThemeProvider';

/** `price` is undefined while it loads and when the store did not give one. */
export default function PlanCard({
  productId,
  price,
  isLoading,
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const {t, formatList} = useLocalizer();
  const {colors} = useTheme();
  const title = t(`paywall.plans.${productId}.title`);
  const period = t(`paywall.plans.${productId}.period`);
  const priceText =
    price ?? t(isLoading ? 'paywall.loadingPrice' : 'paywall.priceUnavailable');

  return (
    <Touchable
      role="radio"
      label={formatList([title, priceText, period])}
      aria-checked={isSelected}
      isDisabled={!price}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}>
      <Row gap="xs" style={styles.titleRow}>
        <AppText variant="heading">{title}</AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primaryText' : 'textSecondary'}
        />
      </Row>
      <View style={styles.price}>
        {isLoading ? (
          <ActivityIndicator color={colors.primaryText} />
        ) : (
          <AppText
            variant={price ? 'title' : 'caption'}
            color={price ? 'infoText' : 'textSecondary'}>
            {priceText}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="textSecondary">
        {period}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    flexGrow: 1,
    gap: 2,
    padding: SPACING.md + 1,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  selected: {
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: colors.primaryText,
    backgroundColor: colors.infoBackground,
  },
  titleRow: {justifyContent: 'space-between'},
  price: {minHeight: 30, flexDirection: 'row', alignItems: 'center'},
}));
