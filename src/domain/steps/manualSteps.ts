import { object } from 'yup';
import { createIntegerSchema, type Bounds } from '../validation';
import { DAILY_STEP_LIMIT } from './dailySteps';

export const MANUAL_STEP_BOUNDS: Bounds = { min: 0, max: DAILY_STEP_LIMIT };

export const manualStepsSchema = object({
  steps: createIntegerSchema(MANUAL_STEP_BOUNDS).required('required'),
});
