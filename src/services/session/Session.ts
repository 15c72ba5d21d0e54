import { Mutex } from 'async-mutex';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import type { User } from '../../domain/account/user';
import type { TransferCredentials } from '../../domain/transfer/transfer';
import { loadAccount, readStoredUser, type Account } from '../account/Account';
import { runServerAction } from '../account/runServerAction';
import { hasStoredSignIn } from '../backend/authPersistence';
import { getFailureReason } from '../backend/failure';
import type { CoreServices } from '../CoreServices';
import type { OnboardingDraft } from '../onboarding/onboardingDraft';
import type { JsonStorage } from '../storage/JsonStorage';
import type { PersistedState } from '../storage/PersistedState';
import { DEVICE_KEYS, USER_KEYS } from '../storage/storageKeys';
import { redeemCode, resumeRedemption } from '../transfer/redemption';
import { decideSessionChange } from './decideSessionChange';
import { eraseHiddenAccounts, loadHiddenAccount } from './hiddenAccounts';
import type { SessionEndCause, SessionState } from './SessionState';

/** A server has confirmed that the account was moved or deleted. */
const FINAL_CAUSES: SessionEndCause[] = ['transferred', 'deleted', 'tokenRevoked'];

function hasUnsentEntries({ localStore }: Account): boolean {
  return localStore.getData().outbox.length > 0;
}

/** Decides which account, if any, is open on this phone. */
export class Session {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));
  private readonly services: CoreServices;
  private readonly deviceStorage: JsonStorage;
  private readonly onboardingDraft: PersistedState<OnboardingDraft>;
  private readonly mutex = new Mutex();
  private cleanups: (() => void)[] = [];
  /** Whether Auth has had a user since launch. It removes one only for a revoked token. */
  private wasSignedIn: Promise<boolean>;

  constructor(
    services: CoreServices,
    deviceStorage: JsonStorage,
    onboardingDraft: PersistedState<OnboardingDraft>,
  ) {
    this.services = services;
    this.deviceStorage = deviceStorage;
    this.onboardingDraft = onboardingDraft;
    // Read before Auth's start-up request can remove the sign-in.
    this.wasSignedIn = hasStoredSignIn(services.backend.auth, services.platform.secureStorage);
  }

  getAccount(): Account | null {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state.account : null;
  }

  /** Opens the stored account without waiting for Auth or the network. Never rejects. */
  resume(): Promise<void> {
    return this.runTransition(async () => {
      this.setState({ status: 'loading' });
      const userId = await this.deviceStorage.read<string>(DEVICE_KEYS.currentUserId);
      const user = userId === null ? null : await readStoredUser(this.services, userId);
      if (user === null) {
        await resumeRedemption(this.services, null);
        return this.applyAuthUser();
      }
      this.activateAccount(await loadAccount(this.services, user));
      resumeRedemption(this.services, user.id)
        .then((isSignedIn) => (isSignedIn ? this.runTransition(() => this.applyAuthUser()) : null))
        .catch(this.reportError);
      await eraseHiddenAccounts(this.services, user.id).catch(this.reportError);
    });
  }

  /** Makes `user`, whom Auth has signed in, this phone's account. */
  async openAccount(user: User): Promise<void> {
    const account = await loadAccount(this.services, user);
    await account.user.update(user);
    await this.deviceStorage.write(DEVICE_KEYS.currentUserId, user.id);
    this.wasSignedIn = Promise.resolve(true);
    this.activateAccount(account);
    await this.onboardingDraft.reset();
  }

  /** Moves the account of a transfer or recovery code to this phone, in place of any loaded one. */
  async restoreAccount(credentials: TransferCredentials): Promise<void> {
    const openUserId = this.getLoadedAccount()?.user.get().id ?? null;
    const restoration = redeemCode(this.services, credentials, openUserId).then(() =>
      this.runTransition(() => this.applyAuthUser()),
    );
    await this.services.backend.applyRequestTimeout(restoration);
  }

  /** After a lost reply, the refetch is refused with the cause `deleted`, which ends the session. */
  async deleteAccount(account: Account): Promise<void> {
    const { backend } = this.services;
    await runServerAction(account, { send: () => backend.callFunction('deleteAccount', {}) });
    await this.eraseAccount(account, 'deleted');
  }

  /** Deletes the account's data from this phone and returns to onboarding. Never rejects. */
  eraseAccount(account: Account, endCause?: SessionEndCause): Promise<void> {
    const { auth } = this.services.backend;
    return this.runTransition(async () => {
      this.setState({ status: 'loading' });
      await account.storage.removeAll();
      // A restore may have signed another account in since this one was revoked.
      if (auth.currentUser?.uid === account.user.get().id) await signOut(auth);
      await this.clearCurrentUser();
      this.setState({ status: 'signedOut', endCause });
    });
  }

  /** Runs one transition at a time. Never rejects: a failure sets the state to `unavailable`. */
  private runTransition(transition: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(transition).catch((error: unknown) => {
      this.reportError(error);
      this.setState({ status: 'unavailable', failureReason: getFailureReason(error) });
    });
  }

  /** The only path that switches the account. Launches, restores and Auth's listener all run it. */
  private async applyAuthUser(): Promise<void> {
    const { backend } = this.services;
    const isOnboarding = this.onboardingDraft.get().hasAcceptedTerms;
    await backend.applyRequestTimeout(backend.auth.authStateReady()).catch((error: unknown) => {
      if (!isOnboarding) throw error;
    });
    const endCause = (await this.wasSignedIn) ? 'tokenRevoked' : 'unknown';
    const account = this.getLoadedAccount();
    const change = decideSessionChange({
      authUser: backend.auth.currentUser,
      account: account && { userId: account.user.get().id, isRevoked: this.getAccount() === null },
      isOnboarding,
    });

    if (change === 'openOnboarding') await this.openOnboarding(isOnboarding);
    if (change === 'revokeAccount' && account) this.revokeAccount(account, endCause);
    if (change === 'openAuthUser') await this.openAuthUser(account);
  }

  /** A hidden account is shown first, unless that would interrupt a started onboarding. */
  private async openOnboarding(isStarted: boolean): Promise<void> {
    const account = isStarted ? null : await loadHiddenAccount(this.services);
    if (account === null) this.setState({ status: 'signedOut' });
    else this.revokeAccount(account, 'unknown');
  }

  private async openAuthUser(oldAccount: Account | null): Promise<void> {
    this.setState({ status: 'loading' });
    // Entries that exist only on this phone stay hidden until their account returns.
    await oldAccount?.storage.removeAll(hasUnsentEntries(oldAccount) ? [USER_KEYS.outbox] : []);
    await this.clearCurrentUser();
    try {
      const { user } = await this.services.backend.callFunction('getAccount', {});
      if (user !== null) return await this.openAccount(user);
    } catch (error) {
      if (getFailureReason(error) !== 'session_revoked') throw error;
      await signOut(this.services.backend.auth);
    }
    this.setState({ status: 'signedOut' });
  }

  private activateAccount(account: Account): void {
    const { backend } = this.services;
    this.setState({ status: 'signedIn', account });
    this.cleanups = [
      backend.subscribeToRevocation((cause) => this.revokeAccount(account, cause)),
      onAuthStateChanged(backend.auth, () => void this.runTransition(() => this.applyAuthUser())),
      () => account.sync.stop(),
      () => account.storage.close(),
    ];
  }

  /** Erases at once only if `cause` is final and no entry is unsent. */
  private revokeAccount(account: Account, cause: SessionEndCause): void {
    const isFinal = FINAL_CAUSES.includes(cause);
    if (isFinal && !hasUnsentEntries(account)) return void this.eraseAccount(account, cause);

    this.setState({ status: 'revoked', account, cause });
    // Without an Auth user, the next launch returns to this state even offline.
    if (isFinal) void this.runTransition(() => signOut(this.services.backend.auth));
  }

  private async clearCurrentUser(): Promise<void> {
    const { queryClient, platform } = this.services;
    await this.deviceStorage.remove(DEVICE_KEYS.currentUserId);
    await this.onboardingDraft.reset();
    queryClient.clear();
    await platform.sharing.deleteSharedFiles().catch(this.reportError);
  }

  private getLoadedAccount(): Account | null {
    const state = this.store.getState();
    return 'account' in state ? state.account : null;
  }

  private readonly reportError = (error: unknown): void => {
    if (getFailureReason(error) !== 'unexpected') return;
    this.services.platform.crashReporter.reportError(error);
  };

  /** Leaving `signedIn` stops that account's listeners, sync and writes. */
  private setState(state: SessionState): void {
    this.cleanups.splice(0).forEach((runCleanup) => runCleanup());
    this.store.setState(state, true);
  }
}
