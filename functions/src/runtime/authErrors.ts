import { FirebaseAuthError } from 'firebase-admin/auth';

/** A `catch` handler for Auth operations that have nothing to do when the user does not exist. */
export function ignoreMissingAuthUser(error: unknown): void {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return;
  throw error;
}
