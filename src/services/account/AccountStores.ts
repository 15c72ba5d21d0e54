import type { User } from '../../domain/account/user';
import type { Overview } from '../../domain/home/overview';
import type { CoreServices } from '../CoreServices';
import type { JsonStorage } from '../storage/JsonStorage';
import type { LocalStore } from '../storage/LocalStore';
import type { PersistedState } from '../storage/PersistedState';
import type { RemoteStore } from '../sync/RemoteStore';
import type { AccountSettings } from './AccountSettings';

/** The core services and the signed-in account's data. */
export interface AccountStores extends CoreServices {
  storage: JsonStorage;
  user: PersistedState<User>;
  overview: PersistedState<Partial<Overview>>;
  settings: AccountSettings;
  localStore: LocalStore;
  remoteStore: RemoteStore;
}
