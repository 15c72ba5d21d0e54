import { object, ref, string, type InferType } from 'yup';
import type { User } from '../account/user';
import { addDays, toDateKey, type DateKey } from '../dates';
import { normalizeCode, normalizeText } from '../input';

/** A transfer code expires. A recovery code does not. */
export type TransferCodeKind = 'transfer' | 'recovery';

export const TRANSFER_CODE_LENGTH = 12;
export const TRANSFER_CODE_LIFETIME_DAYS = 7;
export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPT_COUNT = 5;
const RECOVERY_SUGGESTION_DELAY_DAYS = 7;

/** The messages of the schemas below, which the transfer forms translate. */
export type TransferValidationCode = 'invalidCode' | 'invalidPin' | 'pinMismatch';

const CODE_PATTERN = new RegExp(`^[0-9A-Z]{${TRANSFER_CODE_LENGTH}}$`);
const PIN_PATTERN = new RegExp(`^[0-9]{${PIN_LENGTH}}$`);

const transferCodeSchema = string()
  .transform(normalizeCode)
  .required('invalidCode')
  .matches(CODE_PATTERN, 'invalidCode');

export const pinSchema = string()
  .transform(normalizeText)
  .required('invalidPin')
  .matches(PIN_PATTERN, 'invalidPin');

export const newPinSchema = object({
  pin: pinSchema,
  pinConfirmation: string()
    .transform(normalizeText)
    .oneOf([ref('pin')], 'pinMismatch'),
});

export const credentialsSchema = object({ code: transferCodeSchema, pin: pinSchema });
export type TransferCredentials = InferType<typeof credentialsSchema>;

/** True after a week without a recovery code, and as soon as an issued one stops working. */
export function isRecoveryCodeDue(
  { recoveryCodeStatus, createdAt }: Pick<User, 'recoveryCodeStatus' | 'createdAt'>,
  today: DateKey,
): boolean {
  if (recoveryCodeStatus !== 'none') return recoveryCodeStatus !== 'active';
  return today >= addDays(toDateKey(createdAt), RECOVERY_SUGGESTION_DELAY_DAYS);
}
