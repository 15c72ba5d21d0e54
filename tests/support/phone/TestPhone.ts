import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { createEmulatorClients, EMULATOR_APP_CONFIG } from '../../../dev/emulators/clientConfig';
import { FakeBackgroundTask } from '../../../dev/fakes/FakeBackgroundTask';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeHealthStore } from '../../../dev/fakes/FakeHealthStore';
import { FakeIncomingLinks } from '../../../dev/fakes/FakeIncomingLinks';
import { FakeLifecycle } from '../../../dev/fakes/FakeLifecycle';
import { FakeNotifications } from '../../../dev/fakes/FakeNotifications';
import { createFakeSecureStorage, FakeStorage } from '../../../dev/fakes/FakeStorage';
import { addDays, getYear, toDateKey } from '../../../src/domain/dates';
import { startServices, type AppServices } from '../../../src/services/AppServices';
import { createAuthPersistence } from '../../../src/services/backend/authPersistence';
import type { OnboardingDraft } from '../../../src/services/onboarding/onboardingDraft';
import { registerAccount } from '../../../src/services/onboarding/registerAccount';
import { TEST_ACCOUNT_INPUT } from '../account/testUsers';
import { createTestContext, TEST_PROJECT_ID } from '../server/contexts';
import { AppProcess } from './AppProcess';
import { network } from './network';
import { testViews } from './testViews';

/** With a fixed birth year, the suggested step goal would change in the year of age 65. */
const RESIDENT_AGE = 57;

const runningPhones = new Set<TestPhone>();

afterEach(() => Promise.all([...runningPhones].map((phone) => phone.killApp())));

function createAsyncMock() {
  return jest.fn(async () => {});
}

/** A phone with fake device services, on which the real services run against the emulators. */
export class TestPhone {
  readonly healthStore = new FakeHealthStore();
  readonly plainStorage = new FakeStorage();
  readonly keychain = new FakeStorage();
  readonly notifications = new FakeNotifications();
  readonly incomingLinks = new FakeIncomingLinks();
  readonly lifecycle = new FakeLifecycle();
  readonly backgroundTask = new FakeBackgroundTask();
  readonly clock = new FakeClock();
  readonly crashReporter = { reportError: jest.fn(), reportFailure: jest.fn() };
  readonly playHaptic = jest.fn();
  readonly setColorScheme = jest.fn();
  readonly links = {
    openAppSettings: createAsyncMock(),
    openUrl: createAsyncMock(),
    openMap: createAsyncMock(),
    openCalendarForm: jest.fn(async () => true),
  };
  readonly sharing = {
    copyText: createAsyncMock(),
    shareText: createAsyncMock(),
    shareCsv: createAsyncMock(),
    sharePdf: createAsyncMock(),
    deleteSharedFiles: createAsyncMock(),
  };
  languageCode = 'en';
  services: AppServices;
  private readonly firebaseAppName = randomUUID();
  private appProcess: AppProcess;

  constructor() {
    this.healthStore.provider = globalThis.PLATFORM === 'android' ? 'healthConnect' : 'healthKit';
  }

  get account() {
    return this.services.session.getAccount();
  }

  /** Admin access to the emulators as the signed-in user. */
  get server() {
    const { id, tokenVersion } = this.account.user.get();
    return { ...createTestContext(), userId: id, tokenVersion };
  }

  getDate(dayOffset = 0) {
    return addDays(toDateKey(this.clock.getTime()), dayOffset);
  }

  /** Starts the services without screens, after killing a running app. */
  async startApp() {
    await this.killApp();
    this.appProcess = new AppProcess();
    const platform = this.appProcess.bindPlatform({
      healthStore: this.healthStore,
      plainStorage: this.plainStorage,
      secureStorage: createFakeSecureStorage(this.keychain),
      notifications: this.notifications,
      network,
      lifecycle: this.lifecycle,
      backgroundTask: this.backgroundTask,
      clock: this.clock,
      crashReporter: this.crashReporter,
      links: this.links,
      incomingLinks: this.incomingLinks,
      sharing: this.sharing,
      views: testViews,
      playHaptic: this.playHaptic,
      setColorScheme: this.setColorScheme,
      createUuid: randomUUID,
      getDeviceLanguageCode: () => this.languageCode,
    });
    const persistence = createAuthPersistence(platform.secureStorage);
    const firebase = createEmulatorClients(persistence, TEST_PROJECT_ID, this.firebaseAppName);
    this.services = startServices({ config: EMULATOR_APP_CONFIG, platform, firebase });
    runningPhones.add(this);
    await this.services.sessionResumed;
  }

  async killApp() {
    if (!runningPhones.delete(this)) return;
    this.appProcess.kill();
    await deleteApp(this.services.backend.auth.app);
  }
}

/** Returns a phone with a new, synced account and health access. Its screens are not rendered. */
export async function createSignedInPhone(profile: Partial<OnboardingDraft> = {}) {
  const phone = new TestPhone();
  phone.healthStore.access = 'granted';
  await phone.startApp();
  const birthYear = getYear(phone.getDate()) - RESIDENT_AGE;
  const draft = { ...TEST_ACCOUNT_INPUT, birthYear, ...profile };
  const user = await registerAccount(phone.services, draft);
  await phone.services.session.openAccount(user);
  await phone.account.sync.syncAllEntries();
  return phone;
}
