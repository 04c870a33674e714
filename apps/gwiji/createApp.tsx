import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/app/CrashBoundary';
import { StartupGate } from './components/app/StartupGate';
import { ThemeRoot } from './components/app/ThemeRoot';
import { RuntimeContext } from './hooks/app/useRuntime';
import { createRuntime } from './lib/runtime';
import { NavigationGuard } from './navigation/NavigationGuard';
import type { AppServices } from './services/appServices';

/** Returns the root component. Each entry point passes its own `services`. */
export function createApp(services: AppServices): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const runtime = createRuntime(services);

  return function App() {
    return (
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeRoot>
                  <CrashBoundary>
                    <StartupGate>
                      <NavigationGuard />
                    </StartupGate>
                  </CrashBoundary>
                </ThemeRoot>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </RuntimeContext>
    );
  };
}
