import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import type { User } from '../../domain/user';
import type { Unsubscribe } from '../../platform/PlatformServices';
import { loadAccount, readStoredUser, type Account } from '../account/Account';
import type { CoreServices } from '../CoreServices';
import { getFailureReason, type FailureReason } from '../failure';
import type { OnboardingDraft } from '../onboarding/onboardingDraft';
import type { JsonStorage } from '../storage/JsonStorage';
import type { PersistedState } from '../storage/PersistedState';
import { DEVICE_KEYS, QUERY_CACHE_KEY } from '../storage/storageKeys';

export type SessionState =
  | { status: 'loading' }
  /** The phone may have an account, but it could not be loaded. */
  | { status: 'unavailable'; failureReason: FailureReason }
  | { status: 'signedOut' }
  | { status: 'signedIn'; account: Account }
  /** The account was transferred or deleted. Its local data remains until `eraseAccount`. */
  | { status: 'revoked'; account: Account };

/** Decides which account, if any, is open on this phone. */
export class Session {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));
  private readonly services: CoreServices;
  private readonly deviceStorage: JsonStorage;
  private readonly onboardingDraft: PersistedState<OnboardingDraft>;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    services: CoreServices,
    deviceStorage: JsonStorage,
    onboardingDraft: PersistedState<OnboardingDraft>,
  ) {
    this.services = services;
    this.deviceStorage = deviceStorage;
    this.onboardingDraft = onboardingDraft;
  }

  getAccount(): Account | null {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state.account : null;
  }

  /** Opens the stored account without waiting for Auth or the network. Never rejects. */
  async resume(): Promise<void> {
    this.setState({ status: 'loading' });
    try {
      const userId = await this.deviceStorage.read<string>(DEVICE_KEYS.currentUserId);
      const user = userId === null ? null : await readStoredUser(this.services, userId);
      if (user === null) await this.resumeFromServer();
      else this.activateAccount(await loadAccount(this.services, user));
    } catch (error) {
      const failureReason = getFailureReason(error);
      if (failureReason === 'unexpected') this.services.platform.crashReporter.reportError(error);
      this.setState({ status: 'unavailable', failureReason });
    }
  }

  /** Makes `user`, whom Auth has signed in, this phone's account. */
  async openAccount(user: User): Promise<void> {
    const account = await loadAccount(this.services, user);
    await account.user.update(user);
    await this.deviceStorage.write(DEVICE_KEYS.currentUserId, user.id);
    this.activateAccount(account);
    await this.onboardingDraft.reset();
  }

  /** Deletes the account's data from this phone and returns to onboarding. */
  async eraseAccount(account: Account): Promise<void> {
    this.deactivateAccount(account);
    await account.storage.removeAll();
    await signOut(this.services.backend.auth);
    await this.clearCurrentUser();
  }

  /** Auth has a user but storage has none after an iOS reinstall, or in an unfinished onboarding. */
  private async resumeFromServer(): Promise<void> {
    const user = await this.fetchSignedInUser();
    if (user === null) this.setState({ status: 'signedOut' });
    else await this.openAccount(user);
  }

  private async fetchSignedInUser(): Promise<User | null> {
    const { backend } = this.services;
    try {
      await backend.awaitReply(backend.auth.authStateReady());
      if (backend.auth.currentUser === null) return null;
      return (await backend.callFunction('getAccount', {})).user;
    } catch (error) {
      if (getFailureReason(error) === 'session_revoked') {
        await signOut(backend.auth);
        return null;
      }
      // Onboarding can continue offline, because `createAccount` returns an existing account.
      if (this.onboardingDraft.get().hasAcceptedTerms) return null;
      throw error;
    }
  }

  private activateAccount(account: Account): void {
    const { backend } = this.services;
    let hasAuthConfirmedUser = false;
    this.subscriptions = [
      backend.subscribeToRevocation(() => this.revokeAccount(account)),
      onAuthStateChanged(backend.auth, (authUser) => {
        if (authUser?.uid === account.user.get().id) hasAuthConfirmedUser = true;
        // Auth signs a confirmed user out only when the server rejects the refresh token.
        else if (hasAuthConfirmedUser) this.revokeAccount(account);
        else void this.hideAccount(account);
      }),
    ];
    this.setState({ status: 'signedIn', account });
  }

  private deactivateAccount(account: Account): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [];
    account.sync.stop();
    account.storage.close();
  }

  private revokeAccount(account: Account): void {
    this.deactivateAccount(account);
    this.setState({ status: 'revoked', account });
  }

  /** A null user at launch is not proof of revocation, so the data is kept for a later restore. */
  private async hideAccount(account: Account): Promise<void> {
    this.deactivateAccount(account);
    await this.clearCurrentUser();
  }

  private async clearCurrentUser(): Promise<void> {
    const { queryClient, platform } = this.services;
    await this.deviceStorage.remove(DEVICE_KEYS.currentUserId);
    queryClient.clear();
    this.setState({ status: 'signedOut' });
    await platform.plainStorage.removeItem(QUERY_CACHE_KEY);
  }

  private setState(state: SessionState): void {
    this.store.setState(state, true);
  }
}
