import {useNavigation} from '@react-navigation/native';
import Avatar from '@components/cards/Avatar';
import Card from '@components/cards/Card';
import SummaryRow from '@components/cards/SummaryRow';
import Icon from '@components/text/Icon';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';

export default function FormerStaffCard({staff}) {
  const {formatEmployment, formatList} = useLocalizer();
  const navigation = useNavigation();
  const subtitle = formatEmployment(staff, 'shortMonthYear');
  return (
    <Card
      variant="outlined"
      label={formatList([staff.name, subtitle])}
      onPress={() =>
        navigation.navigate(ROUTES.staffDetail, {staffId: staff.id})
      }>
      <SummaryRow
        leading={<Avatar staff={staff} />}
        title={staff.name}
        subtitle={subtitle}
        accessory={
          <Icon name="chevron-right" size={24} color="textSecondary" />
        }
      />
    </Card>
  );
}
