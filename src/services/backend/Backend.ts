import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import { httpsCallable, type Functions } from 'firebase/functions';
import type { CallableInput, CallableName, CallableResult } from '../../domain/api/callables';
import type { RevocationCause } from '../../domain/api/refusalReason';
import { SECOND_MS } from '../../domain/dates';
import type { Clock } from '../../platform/PlatformServices';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { getRevocationCause, OperationError } from './failure';
import type { FirebaseClients } from './firebaseClients';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** The app's connection to Firebase. Every request has a timeout. */
export class Backend {
  readonly auth: Auth;
  readonly firestore: Firestore;
  private readonly functions: Functions;
  private readonly clock: Clock;
  private readonly revocationListeners = new Set<(cause: RevocationCause) => void>();

  constructor({ auth, firestore, functions }: FirebaseClients, clock: Clock) {
    this.auth = auth;
    this.firestore = firestore;
    this.functions = functions;
    this.clock = clock;
  }

  /** Applies the timeout. The SDKs cannot abort `request`, so it may still succeed afterwards. */
  applyRequestTimeout<Result>(request: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const cancelTimer = this.clock.setTimer(() => {
        reject(new OperationError('timeout', `no reply within ${REQUEST_TIMEOUT_MS} ms`));
      }, REQUEST_TIMEOUT_MS);
      request.finally(cancelTimer).then(resolve, reject);
    });
  }

  callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableResult<Name>> {
    return this.applyRequestTimeout(this.sendCall(name, input));
  }

  /** `listener` runs when a callable refuses the current sign-in with `session_revoked`. */
  subscribeToRevocation(listener: (cause: RevocationCause) => void): Unsubscribe {
    this.revocationListeners.add(listener);
    return () => this.revocationListeners.delete(listener);
  }

  private async sendCall<Result>(name: CallableName, input: unknown): Promise<Result> {
    await this.auth.authStateReady();
    const caller = this.auth.currentUser;
    try {
      return (await httpsCallable<unknown, Result>(this.functions, name)(input)).data;
    } catch (error) {
      const isSameSignIn = this.auth.currentUser === caller;
      const cause = getRevocationCause(error);
      if (isSameSignIn && cause !== null) {
        this.revocationListeners.forEach((listener) => listener(cause));
      }
      throw error;
    }
  }
}
