import {useSelector} from 'react-redux';
import {useDeadlineAppearance} from '@components/deadlines/useDeadlineAppearance';
import Badge from '@components/feedback/Badge';
import Row from '@components/layout/Row';
import AppText from '@components/text/AppText';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectStaffDeadlines} from '@redux/selectors/deadlines';
import Glance from './Glance';

function DeadlineGlance({deadline, staff, ...glanceProps}) {
  const {formatList} = useLocalizer();
  const {label, badge} = useDeadlineAppearance(deadline, staff);
  return (
    <Glance
      {...glanceProps}
      spokenValue={formatList([label, badge.text])}
      indicator={
        <Row>
          <Badge {...badge} />
        </Row>
      }>
      <AppText isUserText>{label}</AppText>
    </Glance>
  );
}

export default function NextDeadlineGlance({staff, onPress}) {
  const {t} = useLocalizer();
  const deadline = useSelector(
    state => selectStaffDeadlines(state, staff.id)[0],
  );
  const glanceProps = {caption: t('staff.nextDeadline'), onPress};

  return deadline ? (
    <DeadlineGlance {...glanceProps} deadline={deadline} staff={staff} />
  ) : (
    <Glance {...glanceProps} spokenValue={t('staff.noDeadline')}>
      <AppText color="textSecondary">{t('staff.noDeadline')}</AppText>
    </Glance>
  );
}
