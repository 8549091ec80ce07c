import Row from '@components/layout/Row';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {useLocalizer} from '@providers/LocalizationProvider';

export default function PreviousExpiryDates({deadline}) {
  const {t, formatDate, formatList} = useLocalizer();
  const dates = deadline.previousExpiryDates
    .map(date => formatDate(date))
    .reverse();

  if (dates.length === 0) {
    return null;
  }
  return (
    <Row gap="sm">
      <Icon name="history" size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {t('renew.previousDates', {dates: formatList(dates)})}
      </AppText>
    </Row>
  );
}
