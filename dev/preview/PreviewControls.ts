import type { HealthAccess, HealthStore } from '../../src/platform/health/HealthStore';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationTarget,
} from '../../src/platform/notifications/Notifications';
import { PROJECT_ID } from '../emulators/addresses';

/** The query string that loads the app alone, without the panel. */
export const PHONE_QUERY = '?phone';
/** Erases the app's data before it starts. A user id after it is signed in. */
export const REINSTALL_QUERY = `${PHONE_QUERY}&reinstall=`;
export const SIMULATOR_STORAGE_KEY = 'simulator';

/** The simulated phone's state outside the app. It survives a reload and a new install. */
export interface SimulatorState {
  projectId: string;
  todaySteps: number;
  healthProvider: HealthStore['provider'];
  healthAccess: HealthAccess;
  healthReadResult: 'steps' | 'empty' | 'error';
  notificationPermission: NotificationPermission;
  cameraPermission: 'granted' | 'denied';
  /** An `unresponsive` network is connected but never replies. */
  network: 'online' | 'offline' | 'unresponsive';
}

export const DEFAULT_SIMULATOR_STATE: SimulatorState = {
  projectId: PROJECT_ID,
  todaySteps: 6840,
  healthProvider: 'healthConnect',
  healthAccess: 'granted',
  healthReadResult: 'steps',
  notificationPermission: 'granted',
  cameraPermission: 'granted',
  network: 'online',
};

/** What the phone's window exposes to the panel and to browser automation. */
export interface PreviewControls {
  updateSimulator(changes: Partial<SimulatorState>): void;
  /** Erases the app's data, signs in as `userId` if given, and reloads. */
  reinstallApp(userId?: string): void;
  /** Acts as a tap on a link with the app's own scheme. */
  openLink(url: string): void;
  listReminders(): LocalNotification[];
  tapReminder(target: NotificationTarget): void;
}

declare global {
  interface Window {
    previewControls?: PreviewControls;
  }
}
