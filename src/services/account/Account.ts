import type { User } from '../../domain/account/user';
import type { CoreServices } from '../CoreServices';
import { CourseCheckpoint } from '../course/CourseCheckpoint';
import { uploadSeenMilestones } from '../milestones';
import { startNoticeSync } from '../notices/noticesQuery';
import { StepService } from '../steps/StepService';
import { JsonStorage } from '../storage/JsonStorage';
import { LocalStore } from '../storage/LocalStore';
import { PersistedState } from '../storage/PersistedState';
import { getUserPrefix, USER_KEYS } from '../storage/storageKeys';
import { HistoryLoader } from '../sync/HistoryLoader';
import { loadOutbox } from '../sync/loadOutbox';
import { RemoteStore } from '../sync/RemoteStore';
import { SyncEngine } from '../sync/SyncEngine';
import { AccountSettings } from './AccountSettings';
import type { AccountStores } from './AccountStores';

/** Everything a signed-in feature needs. Feature services are functions that take it. */
export interface Account extends AccountStores {
  history: HistoryLoader;
  sync: SyncEngine;
  steps: StepService;
  courseCheckpoint: CourseCheckpoint;
  /** Reads the health store, also during a sync, then syncs every entry. Never rejects. */
  refresh(): Promise<void>;
}

function createUserStorage({ platform }: CoreServices, userId: string): JsonStorage {
  return new JsonStorage(platform.plainStorage, getUserPrefix(userId), (key) =>
    platform.crashReporter.reportFailure('malformed_stored_value', { key }),
  );
}

async function refreshAccount(account: Account): Promise<void> {
  const { localStore, sync, steps, device, platform } = account;
  // A reading is saved only after a comparison with the downloaded value.
  if (localStore.getData().manifest === null) {
    await Promise.all([steps.readUnsavedDay(), sync.downloadHistory()]);
  }
  if (localStore.getData().manifest === null) return;

  await steps.importHealthSteps();
  await sync.syncAllEntries();
  await Promise.all([account.courseCheckpoint.update(), uploadSeenMilestones(account)]);
  await localStore
    .evictOldMonths(device.store.getState().today)
    .catch((error: unknown) => platform.crashReporter.reportError(error));
}

export function readStoredUser(services: CoreServices, userId: string): Promise<User | null> {
  return createUserStorage(services, userId).read<User>(USER_KEYS.user);
}

/** Loads the account's local data. Sends no request. */
export async function loadAccount(services: CoreServices, user: User): Promise<Account> {
  const storage = createUserStorage(services, user.id);
  const stores: AccountStores = {
    ...services,
    storage,
    user: new PersistedState(storage, USER_KEYS.user, user),
    overview: new PersistedState(storage, USER_KEYS.overview, {}),
    settings: new AccountSettings(storage),
    localStore: new LocalStore(storage, services.platform.clock),
    remoteStore: new RemoteStore(services.backend, user.id),
  };
  await Promise.all([stores.overview.load(), stores.settings.state.load()]);
  const outbox = await loadOutbox(stores);
  await stores.localStore.load(outbox, user.tokenVersion, services.device.store.getState().today);

  const history = new HistoryLoader(stores);
  const account: Account = {
    ...stores,
    history,
    sync: new SyncEngine(stores, history),
    steps: new StepService(stores),
    courseCheckpoint: new CourseCheckpoint(stores),
    refresh: () => refreshAccount(account),
  };
  startNoticeSync(stores, account.sync);
  return account;
}
