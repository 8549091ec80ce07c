import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Avatar from '@components/cards/Avatar';
import Card from '@components/cards/Card';
import SummaryRow from '@components/cards/SummaryRow';
import Badge from '@components/feedback/Badge';
import EmptyState from '@components/feedback/EmptyState';
import {getDailyRestBadge} from '@components/hours/restBadges';
import Stack from '@components/layout/Stack';
import Sheet from '@components/sheets/Sheet';
import {useSheet} from '@components/sheets/useSheet';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectCurrentStaff} from '@redux/selectors/staff';
import {selectShortRestCount, selectShortRestDays} from '@redux/selectors/work';

function ShortRestCards({staff, onPress}) {
  const localizer = useLocalizer();
  const days = useSelector(state => selectShortRestDays(state, staff.id));
  return days.map(day => {
    const badge = getDailyRestBadge(day, localizer);
    const date = localizer.formatDate(day.date, 'weekdayDayMonth');
    return (
      <Card
        key={day.date}
        label={localizer.formatList([staff.name, date, badge.text])}
        onPress={() => onPress(staff.id, day.date)}>
        <SummaryRow
          leading={<Avatar staff={staff} size={40} />}
          title={staff.name}
          subtitle={date}
          trailing={<Badge {...badge} />}
        />
      </Card>
    );
  });
}

export default function ShortRestsSheet({onClosed}) {
  const {t} = useLocalizer();
  const navigation = useNavigation();
  const sheet = useSheet(onClosed);
  const currentStaff = useSelector(selectCurrentStaff);
  const shortRestCount = useSelector(selectShortRestCount);

  const handlePress = (staffId, openDate) =>
    sheet.closeThen(() =>
      navigation.navigate(ROUTES.staffDetail, {
        staffId,
        segment: 'hours',
        openDate,
      }),
    );

  return (
    <Sheet sheet={sheet} title={t('overview.shortRests')}>
      {shortRestCount === 0 ? (
        <EmptyState
          icon="weather-night"
          tone="success"
          title={t('overview.noShortRests.title')}
          message={t('overview.noShortRests.message')}
        />
      ) : (
        <Stack gap="md">
          {currentStaff.map(staff => (
            <ShortRestCards
              key={staff.id}
              staff={staff}
              onPress={handlePress}
            />
          ))}
        </Stack>
      )}
    </Sheet>
  );
}
