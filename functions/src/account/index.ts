import { number, object } from 'yup';
import { createProfileSchema } from '../../../src/domain/profile';
import { TERMS_VERSION } from '../../../src/domain/user';
import { defineSignedInCallable } from '../runtime/callable';
import { handleCreateAccount } from './createAccount';
import { handleGetAccount } from './getAccount';

export const createAccount = defineSignedInCallable(
  (now) =>
    createProfileSchema(now).shape({ termsVersion: number().required().oneOf([TERMS_VERSION]) }),
  handleCreateAccount,
);

export const getAccount = defineSignedInCallable(object(), handleGetAccount);
