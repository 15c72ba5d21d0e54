import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { setColorScheme } from './appearance';
import { createAppLifecycle } from './appLifecycle';
import { backgroundTask } from './backgroundTask';
import { playHaptic } from './haptics';
import { createHealthStore } from './health/createHealthStore';
import { incomingLinks } from './incomingLinks';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifications } from './notifications/createNotifications';
import type { CrashReporter, PlatformServices } from './PlatformServices';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { systemClock } from './systemClock';
import { systemLinks } from './systemLinks';
import { createNativeViews } from './views/createNativeViews';

/** Call it once, while the entry module loads: several adapters configure a global module. */
export function createNativeServices(crashReporter: CrashReporter): PlatformServices {
  return {
    healthStore: createHealthStore(),
    secureStorage,
    plainStorage: AsyncStorage,
    notifications: createNotifications(),
    network: createNetworkMonitor(),
    lifecycle: createAppLifecycle(),
    backgroundTask,
    crashReporter,
    clock: systemClock,
    links: systemLinks,
    incomingLinks,
    sharing,
    views: createNativeViews(),
    playHaptic,
    setColorScheme,
    createUuid: randomUUID,
    getDeviceLanguageCode: () => getLocales()[0].languageCode,
  };
}
