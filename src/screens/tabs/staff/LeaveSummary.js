import {useSelector} from 'react-redux';
import ProgressBar from '@components/charts/ProgressBar';
import Quantity, {stripEmphasis} from '@components/text/Quantity';
import {getRemainingFraction} from '@domain/leaveBalance';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectLeaveBalance} from '@redux/selectors/leave';
import {selectToday} from '@redux/selectors/session';
import SummaryColumn from './SummaryColumn';

export default function LeaveSummary({staff, onPress}) {
  const {t, formatNumber} = useLocalizer();
  const balance = useSelector(state =>
    selectLeaveBalance(state, staff.id, selectToday(state)),
  );
  const isNegative = balance.annualRemainingDays < 0;
  const color = isNegative ? 'dangerText' : 'textPrimary';
  const values = {
    remaining: formatNumber(balance.annualRemainingDays),
    count: balance.entitlementDays,
  };

  return (
    <SummaryColumn
      caption={t('staff.leaveLeft')}
      spokenValue={stripEmphasis(t('leave.remainingOf', values))}
      indicator={
        <ProgressBar
          fraction={isNegative ? 1 : getRemainingFraction(balance)}
          isDanger={isNegative}
        />
      }
      onPress={onPress}>
      <Quantity
        i18nKey="leave.remainingOf"
        values={values}
        color={color}
        emphasis={{weight: 'bold', color}}
      />
    </SummaryColumn>
  );
}
