import {StatusBar} from 'react-native';
import {useSelector} from 'react-redux';
import ErrorBoundary from '@components/feedback/ErrorBoundary';
import {PaywallProvider} from '@providers/PaywallProvider';
import {useTheme} from '@providers/ThemeProvider';
import {ToastProvider} from '@providers/ToastProvider';
import {useAppLifecycle} from '@providers/useAppLifecycle';
import {selectHasRecoveryNotice} from '@redux/selectors/session';
import RecoveryNoticeScreen from '@screens/launch/RecoveryNoticeScreen';
import SplashScreen from '@screens/launch/SplashScreen';
import UnexpectedErrorScreen from '@screens/launch/UnexpectedErrorScreen';
import RootNavigator from './RootNavigator';

function LaunchGate() {
  const isLaunched = useSelector(state => state.session.isLaunched);
  const hasRecoveryNotice = useSelector(selectHasRecoveryNotice);
  if (!isLaunched) {
    return <SplashScreen />;
  }
  return hasRecoveryNotice ? <RecoveryNoticeScreen /> : <RootNavigator />;
}

export default function AppRoot() {
  const {scheme} = useTheme();
  useAppLifecycle();
  return (
    <>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ErrorBoundary fallback={<UnexpectedErrorScreen />}>
        <ToastProvider>
          <PaywallProvider>
            <LaunchGate />
          </PaywallProvider>
        </ToastProvider>
      </ErrorBoundary>
    </>
  );
}
