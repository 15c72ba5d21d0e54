import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import type { User } from '../../domain/account/user';
import type { TransferCredentials } from '../../domain/transfer/transfer';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { loadAccount, readStoredUser, type Account } from '../account/Account';
import { getFailureReason, type FailureReason } from '../backend/failure';
import type { CoreServices } from '../CoreServices';
import type { OnboardingDraft } from '../onboarding/onboardingDraft';
import type { JsonStorage } from '../storage/JsonStorage';
import type { PersistedState } from '../storage/PersistedState';
import { DEVICE_KEYS, QUERY_CACHE_KEY } from '../storage/storageKeys';
import { redeemCode, resumeRedemption } from '../transfer/redemption';
import { getSessionEndCause, requestDeletion, type SessionEndCause } from './sessionEnd';

export type SessionState =
  | { status: 'loading' }
  /** The phone may have an account, but it could not be loaded. */
  | { status: 'unavailable'; failureReason: FailureReason }
  /** `endCause` is set when an account has just been closed on this phone. */
  | { status: 'signedOut'; endCause?: SessionEndCause }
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
  resume(): Promise<void> {
    return this.loadSession(async () => {
      const userId = await this.deviceStorage.read<string>(DEVICE_KEYS.currentUserId);
      const user = userId === null ? null : await readStoredUser(this.services, userId);
      if (user === null) {
        if (await resumeRedemption(this.services, null)) await this.onboardingDraft.reset();
        await this.resumeFromServer();
        return;
      }
      this.activateAccount(await loadAccount(this.services, user));
      // If this signs in, the Auth listener switches the account.
      resumeRedemption(this.services, user.id).catch((error: unknown) => this.reportError(error));
    });
  }

  /** Makes `user`, whom Auth has signed in, this phone's account. */
  async openAccount(user: User): Promise<void> {
    const account = await loadAccount(this.services, user);
    await account.user.update(user);
    await this.deviceStorage.write(DEVICE_KEYS.currentUserId, user.id);
    this.activateAccount(account);
    await this.onboardingDraft.reset();
  }

  /** Moves the account of a transfer or recovery code to this phone, in place of any open one. */
  async restoreAccount(credentials: TransferCredentials): Promise<void> {
    const openUserId = this.getAccount()?.user.get().id ?? null;
    const restoration = redeemCode(this.services, credentials, openUserId).then(() =>
      this.switchToSignedInUser(),
    );
    await this.services.backend.applyRequestTimeout(restoration);
  }

  /** Deletes the account on the server, then on this phone. */
  async deleteAccount(account: Account): Promise<void> {
    await requestDeletion(account);
    await this.eraseAccount(account, 'deletion');
  }

  /** Deletes the account's data from this phone and returns to onboarding. */
  async eraseAccount(account: Account, endCause = getSessionEndCause(account)): Promise<void> {
    const { auth } = this.services.backend;
    this.deactivateAccount(account);
    await account.storage.removeAll();
    // A restore may have signed another account in since this one was revoked.
    if (auth.currentUser?.uid === account.user.get().id) await signOut(auth);
    await this.clearCurrentUser({ status: 'signedOut', endCause });
  }

  /** Shows the loading state until `load` sets another. Never rejects. */
  private async loadSession(load: () => Promise<void>): Promise<void> {
    this.setState({ status: 'loading' });
    try {
      await load();
    } catch (error) {
      this.reportError(error);
      this.setState({ status: 'unavailable', failureReason: getFailureReason(error) });
    }
  }

  /** Both `restoreAccount` and the Auth listener call it for one sign-in. The first call runs. */
  private async switchToSignedInUser(): Promise<void> {
    if (this.store.getState().status === 'loading') return;
    const account = this.getAccount();
    await this.loadSession(async () => {
      if (account !== null) {
        this.deactivateAccount(account);
        // Entries that exist only on this phone stay hidden until their account returns.
        if (account.localStore.getData().outbox.length === 0) await account.storage.removeAll();
        await this.clearCurrentUser({ status: 'loading' });
      }
      await this.onboardingDraft.reset();
      await this.resumeFromServer();
    });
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
      await backend.applyRequestTimeout(backend.auth.authStateReady());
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
        else if (authUser !== null) void this.switchToSignedInUser();
        // Auth signs a confirmed user out only when the server rejects the refresh token.
        else if (hasAuthConfirmedUser) this.revokeAccount(account);
        else if (getSessionEndCause(account) === 'deletion') this.revokeAccount(account);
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
    await this.clearCurrentUser({ status: 'signedOut', endCause: 'unknown' });
  }

  private async clearCurrentUser(nextState: SessionState): Promise<void> {
    const { queryClient, platform } = this.services;
    await this.deviceStorage.remove(DEVICE_KEYS.currentUserId);
    queryClient.clear();
    this.setState(nextState);
    await platform.plainStorage.removeItem(QUERY_CACHE_KEY);
    await platform.sharing.deleteSharedFiles();
  }

  private reportError(error: unknown): void {
    if (getFailureReason(error) !== 'unexpected') return;
    this.services.platform.crashReporter.reportError(error);
  }

  private setState(state: SessionState): void {
    this.store.setState(state, true);
  }
}
