import type { Profile } from '../account/profile';
import type { User } from '../account/user';
import type { EmptyPayload } from './emptyPayload';

export interface AcceptTermsInput {
  termsVersion: number;
}

export type CreateAccountInput = Profile & AcceptTermsInput;

export interface GetAccountResult {
  /** Null when the caller is signed in but has not created an account. */
  user: User | null;
}

export interface AccountCallables {
  createAccount: { input: CreateAccountInput; result: User };
  getAccount: { input: EmptyPayload; result: GetAccountResult };
  acceptTerms: { input: AcceptTermsInput; result: EmptyPayload };
  cancelDeletion: { input: EmptyPayload; result: EmptyPayload };
  deleteAccount: { input: EmptyPayload; result: EmptyPayload };
  discardUnusedAccount: { input: EmptyPayload; result: EmptyPayload };
}
