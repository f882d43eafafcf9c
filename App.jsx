import { useEffect, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import './global.css';
import ErrorBoundary from './src/components/ui/ErrorBoundary';
import { AppContext } from './src/context/AppContext';
import { DisplayProvider, useScheme } from './src/context/display';
import Crash from './src/screens/trouble/Crash';
import Root from './src/stacks/Root';
import { followDevice } from './src/store/followDevice';

const ThemedStatusBar = () => (
  <StatusBar
    barStyle={useScheme() === 'dark' ? 'light-content' : 'dark-content'}
  />
);

const App = ({ device, store }) => {
  const context = useMemo(() => ({ device, store }), [device, store]);

  useEffect(() => followDevice(store, device), [device, store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppContext value={context}>
          <DisplayProvider>
            <ThemedStatusBar />
            <ErrorBoundary Fallback={Crash}>
              <Root />
            </ErrorBoundary>
          </DisplayProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
