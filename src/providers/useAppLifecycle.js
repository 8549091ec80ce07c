import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {addDays, toLocalDate, toLocalInstant} from '@domain/calendar';
import {handleStoreUpdate} from '@redux/thunks/entitlement';
import {
  handleForeground,
  launchApp,
  refreshToday,
} from '@redux/thunks/lifecycle';
import {useServices} from './ServicesProvider';

function getMillisecondsToMidnight(now) {
  return toLocalInstant(addDays(toLocalDate(now), 1), '00:00') - now;
}

/** Launches the app, then feeds it foreground, midnight and store events. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const {billing, clock, storage} = useServices();

  useEffect(() => {
    dispatch(launchApp());
    return () => storage.dispose();
  }, [dispatch, storage]);

  useEffect(
    () => billing.subscribeToUpdates(() => dispatch(handleStoreUpdate())),
    [billing, dispatch],
  );

  useEffect(() => {
    let midnightTimer;
    function scheduleMidnightRefresh() {
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(() => {
        dispatch(refreshToday());
        scheduleMidnightRefresh();
      }, getMillisecondsToMidnight(clock.getCurrentTime()));
    }
    scheduleMidnightRefresh();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(handleForeground());
        scheduleMidnightRefresh();
      }
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [clock, dispatch]);
}
