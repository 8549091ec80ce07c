import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import IconCircle from '@components/cards/IconCircle';
import SummaryRow from '@components/cards/SummaryRow';
import {useDeadlineAppearance} from '@components/deadlines/useDeadlineAppearance';
import Badge from '@components/feedback/Badge';
import {SPACING} from '@constants/theme';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectStaff} from '@redux/selectors/staff';
import {isolateText} from '@translations/recordFormatters';

function DeadlineRow({deadline}) {
  const {t, formatDate, formatList} = useLocalizer();
  const navigation = useNavigation();
  const staff = useSelector(state => selectStaff(state, deadline.staffId));
  const {label, icon, badge} = useDeadlineAppearance(deadline, staff, {
    isBrief: true,
  });
  const date = formatDate(deadline.expiryDate);

  return (
    <Card
      label={formatList([label, staff.name, date, badge.text])}
      onPress={() =>
        navigation.navigate(ROUTES.staffDetail, {staffId: staff.id})
      }
      style={styles.card}>
      <SummaryRow
        leading={<IconCircle icon={icon} tone={badge.tone} />}
        title={label}
        subtitle={t('format.pair', {
          first: isolateText(staff.name),
          second: date,
        })}
        trailing={<Badge {...badge} />}
      />
    </Card>
  );
}

export default memo(DeadlineRow);

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.md, paddingHorizontal: 14},
});
