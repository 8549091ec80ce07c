import {CommonActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import Screen from '@components/layout/Screen';
import {selectStaff} from '@redux/selectors/staff';

function removeStaffRoutes(state, staffId) {
  const routes = state.routes.filter(({params}) => params?.staffId !== staffId);
  return CommonActions.reset({...state, routes, index: routes.length - 1});
}

/** Closes every screen of a deleted person, wherever it is in the stack. */
export default function StaffGuard({navigation, route, children}) {
  const {staffId} = route.params;
  const isDeleted = useSelector(
    state => Boolean(staffId) && !selectStaff(state, staffId),
  );

  useEffect(() => {
    if (isDeleted) {
      navigation.dispatch(state => removeStaffRoutes(state, staffId));
    }
  }, [isDeleted, navigation, staffId]);

  return isDeleted ? <Screen /> : children;
}
