import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';
import type { AppLifecycle } from './PlatformServices';

/** Keeps the splash screen visible until `hideSplashScreen`. Call it before the first render. */
export function createAppLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();

  return {
    isInBackground: () => AppState.currentState === 'background',
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
