import { Firestore, GrpcStatus } from 'firebase-admin/firestore';

const EMULATOR_MESSAGE = 'Transaction is invalid or closed';

// The SDK retries a transaction that Firestore has closed, but recognises it only by Firestore's
// message. The emulator words it differently after a lock timeout, so it is marked as aborted here.
const { runTransaction } = Firestore.prototype;
Firestore.prototype.runTransaction = function (updateFunction, options) {
  async function runAttempt(transaction) {
    try {
      return await updateFunction(transaction);
    } catch (error) {
      if (error.message?.includes(EMULATOR_MESSAGE)) error.code = GrpcStatus.ABORTED;
      throw error;
    }
  }
  return runTransaction.call(this, runAttempt, options);
};
