import type { EpochMs } from '../dates';
import type { Profile } from '../profile';
import type { User } from '../user';
import type { EmptyPayload } from './emptyPayload';

export interface CreateAccountInput extends Profile {
  termsVersion: number;
}

export interface GetAccountResult {
  /** Null when the caller is signed in but has not created an account. */
  user: User | null;
}

export interface IssueCodeInput {
  pin: string;
}

export interface IssuedCode {
  code: string;
  /** Null for a recovery code. */
  expiresAt: EpochMs | null;
}

export interface ResumeTransferInput {
  code: string;
  /** A secret UUID of the new phone, with which it can repeat a redemption whose reply was lost. */
  requestId: string;
}

export interface RedeemTransferInput extends ResumeTransferInput {
  pin: string;
}

export interface RedeemTransferResult {
  customToken: string;
}

export interface AccountCallables {
  createAccount: { input: CreateAccountInput; result: User };
  getAccount: { input: EmptyPayload; result: GetAccountResult };
  deleteAccount: { input: EmptyPayload; result: EmptyPayload };
  discardUnusedAccount: { input: EmptyPayload; result: EmptyPayload };
  issueTransfer: { input: IssueCodeInput; result: IssuedCode };
  issueRecoveryCode: { input: IssueCodeInput; result: IssuedCode };
  redeemTransfer: { input: RedeemTransferInput; result: RedeemTransferResult };
  resumeTransfer: { input: ResumeTransferInput; result: RedeemTransferResult };
}
