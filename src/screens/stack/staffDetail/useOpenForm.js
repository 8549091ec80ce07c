import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAccessGate} from '@providers/PaywallProvider';

/** Returns `openForm(params)`, which goes by the Paywall when `action` needs Pro. */
export function useOpenForm(routeName, staffId, action = 'editRecords') {
  const navigation = useNavigation();
  const runWithAccess = useAccessGate(staffId);
  return useCallback(
    params =>
      runWithAccess(action, () =>
        navigation.navigate(routeName, {staffId, ...params}),
      ),
    [action, navigation, routeName, runWithAccess, staffId],
  );
}
