import type { Profile } from '../account/profile';
import type { User } from '../account/user';
import type { EmptyPayload } from './emptyPayload';

export interface CreateAccountInput extends Profile {
  termsVersion: number;
}

export interface GetAccountResult {
  /** Null when the caller is signed in but has not created an account. */
  user: User | null;
}

export interface AccountCallables {
  createAccount: { input: CreateAccountInput; result: User };
  getAccount: { input: EmptyPayload; result: GetAccountResult };
  deleteAccount: { input: EmptyPayload; result: EmptyPayload };
  discardUnusedAccount: { input: EmptyPayload; result: EmptyPayload };
}
