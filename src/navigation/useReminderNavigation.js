import {useEffect} from 'react';
import {useStore} from 'react-redux';
import {useServices} from '@providers/ServicesProvider';
import {selectStaff} from '@redux/selectors/staff';
import {ROUTES} from './routes';

/** Opens a person's deadlines when the user taps their reminder. */
export function useReminderNavigation(navigationRef, isReady) {
  const store = useStore();
  const {reminders} = useServices();

  useEffect(() => {
    if (isReady) {
      return reminders.subscribeToPresses(({staffId}) => {
        if (selectStaff(store.getState(), staffId)) {
          navigationRef.navigate(ROUTES.staffDetail, {staffId});
        }
      });
    }
  }, [isReady, navigationRef, reminders, store]);
}
