import { calculateDistanceKm } from '../steps/dailySteps';

const STEP_ESTIMATE_INCREMENT = 100;

/** Rounds up, so that walking the returned steps always covers `distanceKm`. */
export function estimateStepCount(distanceKm: number, heightCm: number): number {
  const incrementKm = calculateDistanceKm(STEP_ESTIMATE_INCREMENT, heightCm);
  return Math.ceil(distanceKm / incrementKm) * STEP_ESTIMATE_INCREMENT;
}

export function estimateDayCount(distanceKm: number, dailySteps: number, heightCm: number): number {
  return Math.ceil(distanceKm / calculateDistanceKm(dailySteps, heightCm));
}
