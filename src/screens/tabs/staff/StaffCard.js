import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Touchable from '@components/buttons/Touchable';
import Avatar from '@components/cards/Avatar';
import Card from '@components/cards/Card';
import SummaryRow from '@components/cards/SummaryRow';
import Badge from '@components/feedback/Badge';
import Columns from '@components/layout/Columns';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';

import Icon from '@components/text/Icon';
import {RADII} from '@constants/theme';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectIsAllowed} from '@redux/selectors/staff';
import LeaveSummary from './LeaveSummary';
import LogTodayButton from './LogTodayButton';
import NextDeadlineSummary from './NextDeadlineSummary';

function StaffCard({staff}) {
  const {t, formatEmployment, formatList} = useLocalizer();
  const navigation = useNavigation();
  const isEditable = useSelector(state =>
    selectIsAllowed(state, 'editRecords', staff.id),
  );
  const subtitle = formatEmployment(staff, 'shortMonthYear');

  const openSegment = segment =>
    navigation.navigate(ROUTES.staffDetail, {staffId: staff.id, segment});

  return (
    <Card style={styles.card}>
      <Touchable
        label={formatList([staff.name, subtitle])}
        onPress={() => openSegment('deadlines')}>
        <SummaryRow
          leading={<Avatar staff={staff} />}
          title={staff.name}
          subtitle={subtitle}
          accessory={
            <Icon name="chevron-right" size={24} color="textSecondary" />
          }
        />
      </Touchable>
      <Divider />
      <Columns>
        <NextDeadlineSummary
          staff={staff}
          onPress={() => openSegment('deadlines')}
        />
        <LeaveSummary staff={staff} onPress={() => openSegment('leave')} />
      </Columns>
      {isEditable ? (
        <LogTodayButton staff={staff} />
      ) : (
        <Row>
          <Badge
            tone="neutral"
            icon="lock-outline"
            text={t('readOnly.title')}
          />
        </Row>
      )}
    </Card>
  );
}

export default memo(StaffCard);

const styles = StyleSheet.create({card: {borderRadius: RADII.sheet}});
