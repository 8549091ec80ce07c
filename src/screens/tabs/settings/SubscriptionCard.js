import {Linking, View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import Row from '@components/layout/Row';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {RADII} from '@constants/theme';
import {toLocalDate} from '@domain/calendar';
import {useLocalizer} from '@providers/LocalizationProvider';
import {usePaywall} from '@providers/PaywallProvider';
import {useServices} from '@providers/ServicesProvider';
import {createThemedStyles} from '@providers/ThemeProvider';
import {useToast} from '@providers/ToastProvider';
import {selectToday} from '@redux/selectors/session';
import {selectEntitlement} from '@redux/selectors/staff';

function formatProStatus({productId, expiresAt}, today, {t, formatDate}) {
  const plan = t(`paywall.plans.${productId}.title`);
  const expiryDate = expiresAt && toLocalDate(expiresAt);
  // Play gives no expiry date, and Pro outlasts a stored one while offline.
  return expiryDate && expiryDate >= today
    ? t('subscription.pro.activeUntil', {plan, date: formatDate(expiryDate)})
    : t('subscription.pro.active', {plan});
}

export default function SubscriptionCard() {
  const styles = useStyles();
  const localizer = useLocalizer();
  const {t, formatList} = localizer;
  const {billing} = useServices();
  const openPaywall = usePaywall();
  const showToast = useToast();
  const entitlement = useSelector(selectEntitlement);
  const today = useSelector(selectToday);
  const isPro = entitlement.state === 'pro';

  const title = t(`subscription.${entitlement.state}.title`);
  const status = isPro
    ? formatProStatus(entitlement, today, localizer)
    : t(`subscription.${entitlement.state}.status`);
  const action = t(isPro ? 'subscription.manage' : 'paywall.seePro');

  const handleManage = () =>
    Linking.openURL(billing.manageSubscriptionsUrl).catch(() =>
      showToast({
        tone: 'warning',
        title: t('paywall.outcomes.unavailable.title'),
      }),
    );

  return (
    <Card
      label={formatList([title, status, action])}
      onPress={isPro ? handleManage : () => openPaywall({reason: 'settings'})}
      style={styles.card}>
      <Row>
        <View style={styles.emblem}>
          <Icon
            name={isPro ? 'star-four-points' : 'star-four-points-outline'}
            color="primary"
          />
        </View>
        <Stack isFlexible>
          <AppText variant="heading" color="onPrimary">
            {title}
          </AppText>
          <AppText color="onPrimary">{status}</AppText>
          <AppText variant="label" weight="semiBold" color="onPrimary">
            {action}
          </AppText>
        </Stack>
        <Icon name="chevron-right" color="onPrimary" />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {paddingVertical: 14, backgroundColor: colors.primary},
  emblem: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onPrimary,
  },
}));
