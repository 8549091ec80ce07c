import {useDispatch, useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import IconCircle from '@components/cards/IconCircle';
import SummaryRow from '@components/cards/SummaryRow';
import MessageScreen from '@components/layout/MessageScreen';
import AppText from '@components/text/AppText';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectRecoveryStatus} from '@redux/selectors/session';
import {selectAllStaff} from '@redux/selectors/staff';
import {
  NORMAL_RECOVERY_STATUS,
  sessionChanged,
} from '@redux/slices/sessionSlice';

export default function RecoveryNoticeScreen() {
  const {t, formatTimestamp} = useLocalizer();
  const dispatch = useDispatch();
  const staff = useSelector(selectAllStaff);
  const {restoredCopySavedAt, damagedPartitions} =
    useSelector(selectRecoveryStatus);
  const notice = restoredCopySavedAt ? 'earlierCopy' : 'missingYear';

  const handleContinue = () =>
    dispatch(sessionChanged({recoveryStatus: NORMAL_RECOVERY_STATUS}));

  return (
    <MessageScreen
      icon={restoredCopySavedAt ? 'history' : 'file-alert-outline'}
      tone="warning"
      title={t(`launch.${notice}.title`)}
      message={t(`launch.${notice}.message`, {
        time: restoredCopySavedAt && formatTimestamp(restoredCopySavedAt),
      })}>
      {damagedPartitions.map(({collection, staffId, year}) => (
        <Card key={`${collection}-${staffId}-${year}`}>
          <SummaryRow
            leading={<IconCircle icon="file-alert-outline" tone="warning" />}
            title={staff.find(({id}) => id === staffId)?.name}
            subtitle={t(`launch.missingYear.${collection}`, {year})}
          />
        </Card>
      ))}
      {damagedPartitions.length > 0 && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('launch.missingYear.advice')}
        </AppText>
      )}
      <Button title={t('actions.continue')} onPress={handleContinue} />
    </MessageScreen>
  );
}
