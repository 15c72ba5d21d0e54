import { onSchedule } from 'firebase-functions/scheduler';
import { number, object } from 'yup';
import { createProfileSchema } from '../../../src/domain/account/profile';
import { TERMS_VERSION } from '../../../src/domain/account/user';
import { FUNCTIONS_REGION } from '../../../src/domain/api/callables';
import { defineSignedInCallable } from '../runtime/callable';
import { createServerContext } from '../runtime/serverContext';
import { handleCreateAccount } from './createAccount';
import { handleDeleteAccount, handleDiscardUnusedAccount } from './deleteAccount';
import { handleGetAccount } from './getAccount';
import { handleFinishDeletions } from './purgeAccount';

export const createAccount = defineSignedInCallable(
  (now) =>
    createProfileSchema(now).shape({ termsVersion: number().required().oneOf([TERMS_VERSION]) }),
  handleCreateAccount,
);

export const getAccount = defineSignedInCallable(object(), handleGetAccount);

export const deleteAccount = defineSignedInCallable(object(), handleDeleteAccount);

export const discardUnusedAccount = defineSignedInCallable(object(), handleDiscardUnusedAccount);

export const finishDeletions = onSchedule(
  { region: FUNCTIONS_REGION, schedule: '30 * * * *', timeZone: 'Asia/Tokyo', timeoutSeconds: 540 },
  () => handleFinishDeletions(createServerContext()),
);
