import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import AppRoot from '@navigation/AppRoot';
import {LocalizationProvider} from '@providers/LocalizationProvider';
import {ServicesProvider} from '@providers/ServicesProvider';
import {ThemeProvider} from '@providers/ThemeProvider';
import {createAppStore} from '@redux/store';
import {createServices} from '@services/createServices';

/** `nativeDependencies` holds the libraries from index.js, or fakes from dev/. */
export default function App({nativeDependencies}) {
  const [services] = useState(() => createServices(nativeDependencies));
  const [store] = useState(() => createAppStore(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <StoreProvider store={store}>
            <LocalizationProvider>
              <ThemeProvider>
                <AppRoot />
              </ThemeProvider>
            </LocalizationProvider>
          </StoreProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
