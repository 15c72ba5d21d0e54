import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import { getTrailingRange, listDates, toDateKey } from '../../src/domain/dates';
import { MAX_HEALTH_READ_DAY_COUNT } from '../../src/domain/steps/stepImport';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { systemClock } from '../../src/platform/systemClock';
import { DEVICE_KEYS, DEVICE_PREFIX } from '../../src/services/storage/storageKeys';
import { startApp } from '../../src/startApp';
import { createEmulatorClients, EMULATOR_APP_CONFIG } from '../emulators/clientConfig';
import { FakeBackgroundTask } from '../fakes/FakeBackgroundTask';
import { FakeHealthStore } from '../fakes/FakeHealthStore';
import { FakeIncomingLinks } from '../fakes/FakeIncomingLinks';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { FakeNotifications } from '../fakes/FakeNotifications';
import { createFakeSecureStorage } from '../fakes/FakeStorage';
import { generateSteps } from '../seed/generateSteps';
import { DEMO_RESIDENT_ID } from '../seed/testLogins';
import { browserLinks, browserSharing } from './browserServices';
import { PhoneFrame } from './PhoneFrame';
import {
  PHONE_QUERY,
  REINSTALL_QUERY,
  SIMULATOR_STORAGE_KEY,
  type SimulatorState,
} from './PreviewControls';
import { readSimulatorState, writeSimulatorState } from './simulatorStorage';
import { browserViews } from './views/browserViews';

const KEYS_KEPT_ON_REINSTALL = [
  SIMULATOR_STORAGE_KEY,
  DEVICE_PREFIX + DEVICE_KEYS.displayPreferences,
];

const healthStore = new FakeHealthStore();
const notifications = new FakeNotifications();
const network = new FakeNetwork();
const incomingLinks = new FakeIncomingLinks();
const lifecycle = new FakeLifecycle();

const platform: PlatformServices = {
  healthStore,
  notifications,
  network,
  lifecycle,
  plainStorage: AsyncStorage,
  secureStorage: createFakeSecureStorage(AsyncStorage),
  backgroundTask: new FakeBackgroundTask(),
  crashReporter: { reportError: console.warn, reportFailure: console.info },
  clock: systemClock,
  links: browserLinks,
  incomingLinks,
  sharing: browserSharing,
  views: browserViews,
  playHaptic: (effect) => console.debug(`haptic: ${effect}`),
  setColorScheme: (colorScheme) => console.debug(`colour scheme: ${colorScheme}`),
  createUuid: () => crypto.randomUUID(),
  getDeviceLanguageCode: () => new Intl.Locale(navigator.language).language,
};

function applySimulatorState(state: SimulatorState): void {
  const today = toDateKey(Date.now());
  const stepEntries = listDates(getTrailingRange(today, MAX_HEALTH_READ_DAY_COUNT)).map(
    (date) =>
      [date, date === today ? state.todaySteps : generateSteps(DEMO_RESIDENT_ID, date)] as const,
  );
  healthStore.provider = state.healthProvider;
  healthStore.access = state.healthAccess;
  healthStore.stepsByDate =
    state.healthReadResult === 'steps' ? Object.fromEntries(stepEntries) : {};
  healthStore.shouldFailReads = state.healthReadResult === 'error';
  notifications.permission = state.notificationPermission;
  network.interceptor = state.network === 'unresponsive' ? () => new Promise(() => {}) : null;
  network.setConnected(state.network !== 'offline');
}

async function resetInstallation(auth: Auth, userId: string): Promise<void> {
  await signOut(auth);
  // The Auth emulator accepts plain JSON as a custom token.
  if (userId !== '') await signInWithCustomToken(auth, JSON.stringify({ uid: userId }));

  for (const key of Object.keys(localStorage)) {
    const isKept = key.startsWith('firebase:') || KEYS_KEPT_ON_REINSTALL.includes(key);
    if (!isKept) localStorage.removeItem(key);
  }
  // A reload must keep the data.
  history.replaceState(null, '', PHONE_QUERY);
}

export async function startPreviewPhone(): Promise<void> {
  network.install();
  const initialState = readSimulatorState();
  applySimulatorState(initialState);
  const firebase = createEmulatorClients(browserLocalPersistence, initialState.projectId);

  window.previewControls = {
    updateSimulator(changes) {
      const state = { ...readSimulatorState(), ...changes };
      writeSimulatorState(state);
      applySimulatorState(state);
      // On a phone, permissions and steps change while the app is in the background.
      lifecycle.enterForeground();
    },
    reinstallApp: (userId = '') => location.replace(REINSTALL_QUERY + userId),
    openLink: (url) => incomingLinks.emit(url),
    listReminders: () => [...notifications.scheduled.values()],
    tapReminder: (target) => notifications.tapNotification(target),
  };
  if (location.search.startsWith(REINSTALL_QUERY)) {
    await resetInstallation(firebase.auth, location.search.slice(REINSTALL_QUERY.length));
  }
  startApp({ config: EMULATOR_APP_CONFIG, platform, firebase }, PhoneFrame);
}
