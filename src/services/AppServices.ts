import type { i18n as I18n } from 'i18next';
import { createI18n } from '../i18n/createI18n';
import type { AppConfig } from '../platform/AppConfig';
import type { PlatformServices } from '../platform/PlatformServices';
import { Backend } from './backend/Backend';
import type { FirebaseClients } from './backend/firebaseClients';
import { BackgroundJobs } from './BackgroundJobs';
import type { CoreServices } from './CoreServices';
import { DeviceStatus } from './DeviceStatus';
import { getDefaultPreferences, type DisplayPreferences } from './displayPreferences';
import { receiveInvitations, type PendingInvitation } from './groups/invitations';
import { EMPTY_ONBOARDING_DRAFT, type OnboardingDraft } from './onboarding/onboardingDraft';
import { createQueryClient, startQueryCache } from './queryCache';
import { ReminderScheduler } from './reminders/ReminderScheduler';
import { Session } from './session/Session';
import { JsonStorage } from './storage/JsonStorage';
import { PersistedState } from './storage/PersistedState';
import { DEVICE_KEYS, DEVICE_PREFIX } from './storage/storageKeys';
import { startBackgroundSync } from './sync/backgroundSync';

/** What an entry point supplies. */
export interface AppDependencies {
  config: AppConfig;
  platform: PlatformServices;
  firebase: FirebaseClients;
}

export interface AppServices extends CoreServices {
  i18n: I18n;
  preferences: PersistedState<DisplayPreferences>;
  onboardingDraft: PersistedState<OnboardingDraft>;
  invitation: PersistedState<PendingInvitation>;
  session: Session;
  reminders: ReminderScheduler;
  /** Resolves once the device's values and the query cache are loaded from storage. */
  storageLoaded: Promise<void>;
  /** Resolves once the session has left its first `loading` state. */
  sessionResumed: Promise<void>;
}

/** Creates the services once, outside React, for both the screens and the background task. */
export function startServices({ config, platform, firebase }: AppDependencies): AppServices {
  const core: CoreServices = {
    config,
    platform,
    backend: new Backend(firebase, platform.clock),
    queryClient: createQueryClient(),
    device: new DeviceStatus(platform),
    backgroundJobs: new BackgroundJobs(platform),
  };
  const deviceStorage = new JsonStorage(platform.plainStorage, DEVICE_PREFIX);
  const preferences = new PersistedState(
    deviceStorage,
    DEVICE_KEYS.displayPreferences,
    getDefaultPreferences(platform.getDeviceLanguageCode()),
  );
  const onboardingDraft = new PersistedState(
    deviceStorage,
    DEVICE_KEYS.onboardingDraft,
    EMPTY_ONBOARDING_DRAFT,
  );
  const invitation = new PersistedState<PendingInvitation>(deviceStorage, DEVICE_KEYS.invitation, {
    joinCode: null,
  });
  const session = new Session(core, deviceStorage, onboardingDraft);

  const i18n = createI18n(preferences.get().language);
  preferences.store.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  const reminders = new ReminderScheduler(core, session, i18n);

  async function loadStorage(): Promise<void> {
    try {
      await Promise.all([
        preferences.load(),
        onboardingDraft.load(),
        invitation.load(),
        startQueryCache(core),
      ]);
    } catch (error) {
      // Each of these has a default, so an unreadable value must not block the account.
      platform.crashReporter.reportError(error);
    }
  }

  const storageLoaded = loadStorage();
  const sessionResumed = storageLoaded.then(() => session.resume());
  receiveInvitations(platform, invitation, storageLoaded);
  startBackgroundSync(core, session);
  platform.backgroundTask.define(async () => {
    await sessionResumed;
    await core.backgroundJobs.runJobs();
  });
  return {
    ...core,
    i18n,
    preferences,
    onboardingDraft,
    invitation,
    session,
    reminders,
    storageLoaded,
    sessionResumed,
  };
}
