import { onSchedule } from 'firebase-functions/scheduler';
import { number, object } from 'yup';
import { createProfileSchema } from '../../../src/domain/account/profile';
import { TERMS_VERSION } from '../../../src/domain/account/user';
import { FUNCTIONS_REGION } from '../../../src/domain/api/callables';
import { defineSignedInCallable } from '../runtime/callable';
import { createServerContext } from '../runtime/serverContext';
import { handleAcceptTerms } from './acceptTerms';
import { handleCreateAccount } from './createAccount';
import { handleDeleteAccount, handleDiscardUnusedAccount } from './deleteAccount';
import { handleGetAccount } from './getAccount';
import { handleFinishDeletions } from './purgeAccount';
import { handleCancelDeletion } from './scheduleDeletion';

/** Earlier versions are valid, because the app in the stores can be older than the functions. */
const termsSchema = object({
  termsVersion: number().required().integer().min(1).max(TERMS_VERSION),
});

export const createAccount = defineSignedInCallable(
  (now) => createProfileSchema(now).concat(termsSchema),
  handleCreateAccount,
);

export const getAccount = defineSignedInCallable(object(), handleGetAccount);

export const acceptTerms = defineSignedInCallable(termsSchema, handleAcceptTerms);

export const cancelDeletion = defineSignedInCallable(object(), handleCancelDeletion);

export const deleteAccount = defineSignedInCallable(object(), handleDeleteAccount);

export const discardUnusedAccount = defineSignedInCallable(object(), handleDiscardUnusedAccount);

export const finishDeletions = onSchedule(
  { region: FUNCTIONS_REGION, schedule: '30 * * * *', timeZone: 'Asia/Tokyo', timeoutSeconds: 540 },
  () => handleFinishDeletions(createServerContext()),
);
