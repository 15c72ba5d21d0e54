import type { DateKey, DateRange } from '../../domain/dates';

/** HealthKit hides a denied read permission: it reports `notRequested`, then `granted`. */
export type HealthAccess = 'granted' | 'notRequested' | 'denied' | 'needsInstall' | 'unsupported';

export interface HealthStepCount {
  date: DateKey;
  steps: number;
}

export interface HealthStore {
  readonly provider: 'healthKit' | 'healthConnect';
  /** Never shows a prompt. */
  getAccess(): Promise<HealthAccess>;
  /** Shows the system prompt, if the system still allows it. Call it only from a tap. */
  requestAccess(): Promise<HealthAccess>;
  /**
   * Returns de-duplicated integer totals per Japan-time day, without manually entered steps.
   * Days without steps are omitted. Requires `granted` access, and rejects when a read fails.
   */
  readDailySteps(range: DateRange): Promise<HealthStepCount[]>;
  /** Opens the health permission settings, or the store page when access is `needsInstall`. */
  openSettings(): Promise<void>;
}
