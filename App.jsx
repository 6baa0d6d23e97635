import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ThemeProvider } from './src/components/Theme/ThemeProvider.jsx';
import { RootNavigator } from './src/navigation/RootNavigator.jsx';
import { ServicesContext } from './src/store/services.js';
import { startApp } from './src/store/startApp.js';

/** `device` holds the platform adapters that `src/device/README.md` describes. */
export function App({ device, serverUrl }) {
  const [account, setAccount] = useState(null);
  useEffect(() => startApp({ device, serverUrl, onAccountReady: setAccount }), [device, serverUrl]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={device.initialWindowMetrics}>
        <KeyboardProvider>
          {account && (
            <ServicesContext key={account.userId} value={account.services}>
              <StoreProvider store={account.store}>
                <ThemeProvider>
                  <RootNavigator />
                </ThemeProvider>
              </StoreProvider>
            </ServicesContext>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
