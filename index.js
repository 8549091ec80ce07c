import * as notifications from '@notifee/react-native';
import * as documentPicker from '@react-native-documents/picker';
import {
  AppRegistry,
  I18nManager,
  NativeEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import DatePicker from 'react-native-date-picker';
import fileSystem from 'react-native-fs';
import * as pdf from 'react-native-html-to-pdf';
import * as locale from 'react-native-localize';
import restart from 'react-native-restart';
import share from 'react-native-share';
import {createStoreBilling} from '@services/billing/storeBilling';
import {ignoreBackgroundEvent} from '@services/notifications/notificationPresses';
import App from './App';
import {name as appName} from './app.json';

const nativeDependencies = {
  billing: createStoreBilling({
    nativeModule: NativeModules.SijilBilling,
    eventEmitter: new NativeEventEmitter(NativeModules.SijilBilling),
    platform: Platform.OS,
  }),
  clock: {
    getCurrentTime: () => new Date(),
    getMonotonicTime: () => performance.now(),
  },
  DatePicker,
  documentPicker,
  fileSystem,
  i18nManager: I18nManager,
  locale,
  notifications,
  pdf,
  restart,
  share,
};

function PhoneApp() {
  return <App nativeDependencies={nativeDependencies} />;
}

notifications.default.onBackgroundEvent(ignoreBackgroundEvent);
AppRegistry.registerComponent(appName, () => PhoneApp);
