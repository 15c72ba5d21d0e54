import { readUser } from '../account/testUsers';

/** Calls the handler of an owner callable with the stored user, as its wrapper does. */
export async function callAsOwner(handler, context, input = {}) {
  return handler({ ...context, user: await readUser(context) }, input);
}
