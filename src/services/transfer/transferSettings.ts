import type { RecoveryCodeStatus } from '../../domain/account/user';
import type { Setting } from '../account/AccountSettings';

/** The status for which the resident has dismissed Home's suggestion of a recovery code. */
export const DISMISSED_RECOVERY_STATUS: Setting<RecoveryCodeStatus | null> = {
  key: 'dismissedRecoveryStatus',
  defaultValue: null,
};

/** The user's `tokenVersion` exceeds it from a restore until health access has been offered. */
export const ACKNOWLEDGED_TOKEN_VERSION: Setting<number> = {
  key: 'acknowledgedTokenVersion',
  defaultValue: 0,
};
