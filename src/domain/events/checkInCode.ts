import { object, string } from 'yup';
import { normalizeCode } from '../input';
import type { Bounds } from '../validation';

export const CHECK_IN_CODE_LENGTH_BOUNDS: Bounds = { min: 1, max: 64 };

export const checkInCodeSchema = string()
  .transform(normalizeCode)
  .required('required')
  .max(CHECK_IN_CODE_LENGTH_BOUNDS.max, 'invalidLength');

export const checkInFormSchema = object({ code: checkInCodeSchema });
