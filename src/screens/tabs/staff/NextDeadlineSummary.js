import {useSelector} from 'react-redux';
import {useDeadlineAppearance} from '@components/deadlines/useDeadlineAppearance';
import Badge from '@components/feedback/Badge';
import Row from '@components/layout/Row';
import AppText from '@components/text/AppText';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectStaffDeadlines} from '@redux/selectors/deadlines';
import SummaryColumn from './SummaryColumn';

function DeadlineSummary({deadline, staff, ...columnProps}) {
  const {formatList} = useLocalizer();
  const {label, badge} = useDeadlineAppearance(deadline, staff);
  return (
    <SummaryColumn
      {...columnProps}
      spokenValue={formatList([label, badge.text])}
      indicator={
        <Row>
          <Badge {...badge} />
        </Row>
      }>
      <AppText isUserText>{label}</AppText>
    </SummaryColumn>
  );
}

export default function NextDeadlineSummary({staff, onPress}) {
  const {t} = useLocalizer();
  const deadline = useSelector(
    state => selectStaffDeadlines(state, staff.id)[0],
  );
  const columnProps = {caption: t('staff.nextDeadline'), onPress};

  return deadline ? (
    <DeadlineSummary {...columnProps} deadline={deadline} staff={staff} />
  ) : (
    <SummaryColumn {...columnProps} spokenValue={t('staff.noDeadline')}>
      <AppText color="textSecondary">{t('staff.noDeadline')}</AppText>
    </SummaryColumn>
  );
}
