import type { EpochMs } from '../dates';
import type { EmptyPayload } from './emptyPayload';

export interface IssueCodeInput {
  pin: string;
}

export interface IssuedCode {
  code: string;
  /** Null for a recovery code. */
  expiresAt: EpochMs | null;
}

export interface ConfirmRecoveryCodeInput {
  code: string;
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

export interface TransferCallables {
  issueTransfer: { input: IssueCodeInput; result: IssuedCode };
  issueRecoveryCode: { input: IssueCodeInput; result: IssuedCode };
  confirmRecoveryCode: { input: ConfirmRecoveryCodeInput; result: EmptyPayload };
  redeemTransfer: { input: RedeemTransferInput; result: RedeemTransferResult };
  resumeTransfer: { input: ResumeTransferInput; result: RedeemTransferResult };
}
