import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {useTheme} from '@providers/ThemeProvider';
import {selectIsLedgerOpen} from '@redux/selectors/session';
import RecoveryScreen from '@screens/launch/RecoveryScreen';
import DeadlineFormScreen from '@screens/stack/DeadlineFormScreen';
import DocumentScreen from '@screens/stack/DocumentScreen';
import LeaveFormScreen from '@screens/stack/leaveForm/LeaveFormScreen';
import NoteFormScreen from '@screens/stack/NoteFormScreen';
import RestoreScreen from '@screens/stack/restore/RestoreScreen';
import StaffDetailScreen from '@screens/stack/staffDetail/StaffDetailScreen';
import StaffFormScreen from '@screens/stack/staffForm/StaffFormScreen';
import WorkEntryFormScreen from '@screens/stack/workEntryForm/WorkEntryFormScreen';
import {ROUTES} from './routes';
import StaffGuard from './StaffGuard';
import TabNavigator from './TabNavigator';
import {useReminderNavigation} from './useReminderNavigation';

const Stack = createNativeStackNavigator();

const renderStaffGuard = props => <StaffGuard {...props} />;

export default function RootNavigator() {
  const {colors, direction, scheme} = useTheme();
  const isLedgerOpen = useSelector(selectIsLedgerOpen);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useReminderNavigation(navigationRef, isReady);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {isLedgerOpen ? (
          <>
            <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
            <Stack.Group screenLayout={renderStaffGuard}>
              <Stack.Screen
                name={ROUTES.staffDetail}
                component={StaffDetailScreen}
              />
              <Stack.Screen
                name={ROUTES.staffForm}
                component={StaffFormScreen}
              />
              <Stack.Screen
                name={ROUTES.deadlineForm}
                component={DeadlineFormScreen}
              />
              <Stack.Screen
                name={ROUTES.workEntryForm}
                component={WorkEntryFormScreen}
              />
              <Stack.Screen
                name={ROUTES.leaveForm}
                component={LeaveFormScreen}
              />
              <Stack.Screen name={ROUTES.noteForm} component={NoteFormScreen} />
            </Stack.Group>
            <Stack.Screen name={ROUTES.document} component={DocumentScreen} />
          </>
        ) : (
          <Stack.Screen name={ROUTES.recovery} component={RecoveryScreen} />
        )}
        <Stack.Screen name={ROUTES.restore} component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
