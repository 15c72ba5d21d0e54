import type { HealthStore } from './HealthStore';

/** Implemented with Health Connect in the `.android.ts` file and HealthKit in the `.ios.ts` file. */
export function createHealthStore(): HealthStore;
