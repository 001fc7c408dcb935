import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import ToastHost from '@components/organisms/ToastHost';
import { AdaptersContext } from '@context/AdaptersContext';
import LanguageProvider from '@context/LanguageProvider';
import { TapGuardProvider } from '@context/TapGuardContext';
import { ThemeProvider } from '@context/ThemeContext';
import { TodayProvider } from '@context/TodayContext';
import AppNavigation from '@navigation/AppNavigation';

const styles = StyleSheet.create({ root: { flex: 1 } });

/** The entry builds `store` and `adapters`. `onReady` is called once there is a screen to show. */
const App = ({ store, adapters, onReady, initialNavigationState }) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <KeyboardProvider>
        <StoreProvider store={store}>
          <AdaptersContext value={adapters}>
            <LanguageProvider>
              <ThemeProvider>
                <StatusBar style="light" />
                <TapGuardProvider>
                  <TodayProvider>
                    <AppNavigation onReady={onReady} initialState={initialNavigationState} />
                  </TodayProvider>
                  <ToastHost />
                </TapGuardProvider>
              </ThemeProvider>
            </LanguageProvider>
          </AdaptersContext>
        </StoreProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
