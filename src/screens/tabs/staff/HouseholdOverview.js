import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import StatTile from '@components/cards/StatTile';
import ReminderBanner from '@components/feedback/ReminderBanner';
import Columns from '@components/layout/Columns';
import Stack from '@components/layout/Stack';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {
  selectDueDeadlineCount,
  selectShowsReminderBanner,
} from '@redux/selectors/deadlines';
import {selectShortRestCount} from '@redux/selectors/work';
import ShortRestsSheet from './ShortRestsSheet';

const ACTIONABLE_DAY_COUNT = 30;

export default function HouseholdOverview() {
  const {t, formatNumber} = useLocalizer();
  const navigation = useNavigation();
  const deadlineCount = useSelector(state =>
    selectDueDeadlineCount(state, ACTIONABLE_DAY_COUNT),
  );
  const shortRestCount = useSelector(selectShortRestCount);
  const showsReminderBanner = useSelector(selectShowsReminderBanner);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Stack gap="md">
      {showsReminderBanner && <ReminderBanner />}
      <Columns>
        <StatTile
          value={formatNumber(deadlineCount)}
          caption={t('overview.deadlines')}
          icon={deadlineCount > 0 ? 'calendar-alert' : 'calendar-check'}
          tone={deadlineCount > 0 ? 'danger' : 'success'}
          onPress={() => navigation.navigate(ROUTES.deadlines)}
        />
        <StatTile
          value={formatNumber(shortRestCount)}
          caption={t('overview.shortRests')}
          icon="weather-night"
          tone={shortRestCount > 0 ? 'warning' : 'success'}
          onPress={() => setIsSheetOpen(true)}
        />
      </Columns>
      {isSheetOpen && (
        <ShortRestsSheet onClosed={() => setIsSheetOpen(false)} />
      )}
    </Stack>
  );
}
