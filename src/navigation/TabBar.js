import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Touchable from '@components/buttons/Touchable';
import CountPill from '@components/feedback/CountPill';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import {createThemedStyles} from '@providers/ThemeProvider';
import {selectDueDeadlineCount} from '@redux/selectors/deadlines';
import {ROUTES} from './routes';

const URGENT_DAY_COUNT = 7;

const TABS = {
  [ROUTES.staff]: {key: 'staff', icon: 'account-group'},
  [ROUTES.deadlines]: {key: 'deadlines', icon: 'calendar-clock'},
  [ROUTES.reference]: {key: 'reference', icon: 'book-open-variant'},
  [ROUTES.settings]: {key: 'settings', icon: 'cog'},
};

export default function TabBar({state, navigation, insets}) {
  const styles = useStyles();
  const {t} = useLocalizer();
  const urgentCount = useSelector(appState =>
    selectDueDeadlineCount(appState, URGENT_DAY_COUNT),
  );

  function renderTab(route, routeIndex) {
    const {key, icon} = TABS[route.name];
    const isSelected = routeIndex === state.index;
    const color = isSelected ? 'primaryText' : 'textSecondary';
    const count = route.name === ROUTES.deadlines ? urgentCount : 0;
    const title = t(`tabs.${key}`);
    return (
      <Touchable
        key={route.key}
        role="tab"
        label={count > 0 ? t('tabs.urgentDeadlines', {count}) : title}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(route.name)}
        style={styles.tab}>
        <View>
          <Icon
            name={isSelected ? icon : `${icon}-outline`}
            size={26}
            color={color}
          />
          {count > 0 && (
            <View style={styles.count}>
              <CountPill count={count} isUrgent />
            </View>
          )}
        </View>
        <AppText
          variant="label"
          weight={isSelected ? 'semiBold' : 'input'}
          color={color}
          maxFontSizeMultiplier={1.15}
          isCentered>
          {title}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {paddingBottom: Math.max(insets.bottom, SPACING.xs)},
      ]}>
      {state.routes.map(renderTab)}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {flex: 1, alignItems: 'center', paddingTop: 6},
  count: {
    position: 'absolute',
    top: -3,
    start: 17,
    width: 40,
    flexDirection: 'row',
  },
}));
