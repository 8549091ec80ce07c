import {useDispatch, useSelector} from 'react-redux';
import {useLocalizer} from '@providers/LocalizationProvider';
import {usePaywall} from '@providers/PaywallProvider';
import {selectReminderBlocker} from '@redux/selectors/deadlines';
import {selectNotificationPermission} from '@redux/selectors/session';
import {changeNotificationPermission} from '@redux/thunks/reminders';
import Banner from './Banner';

/** Says why reminders that are on will not arrive. Renders nothing otherwise. */
export default function ReminderBanner() {
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const openPaywall = usePaywall();
  const blocker = useSelector(selectReminderBlocker);
  const permission = useSelector(selectNotificationPermission);

  const actions = {
    paused: {
      label: t('paywall.seePro'),
      onPress: () => openPaywall({reason: 'enableReminders'}),
    },
    permission: {
      label:
        permission === 'denied'
          ? t('reminders.openSettings')
          : t('reminders.allow'),
      onPress: () => dispatch(changeNotificationPermission()),
    },
  };

  if (!blocker) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t(`reminders.blockers.${blocker}.title`)}
      message={t(`reminders.blockers.${blocker}.message`)}
      action={actions[blocker]}
    />
  );
}
