import { object, string } from 'yup';
import { pinSchema } from '../../../src/domain/transfer/transfer';
import { definePublicCallable, defineSignedInCallable } from '../runtime/callable';
import { handleConfirmRecoveryCode } from './confirmRecoveryCode';
import { handleIssueCode } from './issueCode';
import { handleRedeemTransfer } from './redeemTransfer';
import { handleResumeTransfer } from './resumeTransfer';

/** Leaves room for the spaces and hyphens that normalisation removes. */
const MAX_TYPED_LENGTH = 64;

const typedTextSchema = string().required().max(MAX_TYPED_LENGTH);
const pinInputSchema = object({
  pin: typedTextSchema.test('pin', (pin) => pinSchema.isValidSync(pin)),
});
const resumeInputSchema = object({ code: typedTextSchema, requestId: string().required().uuid() });

export const issueTransfer = defineSignedInCallable(pinInputSchema, (context, input) =>
  handleIssueCode(context, 'transfer', input),
);

export const issueRecoveryCode = defineSignedInCallable(pinInputSchema, (context, input) =>
  handleIssueCode(context, 'recovery', input),
);

export const confirmRecoveryCode = defineSignedInCallable(
  object({ code: typedTextSchema }),
  handleConfirmRecoveryCode,
);

export const redeemTransfer = definePublicCallable(
  resumeInputSchema.concat(pinInputSchema),
  handleRedeemTransfer,
);

export const resumeTransfer = definePublicCallable(resumeInputSchema, handleResumeTransfer);
