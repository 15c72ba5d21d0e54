import type { EpochMs } from '../domain/dates';
import type { ColorScheme } from '../theme/colors';
import type { HealthStore } from './health/HealthStore';
import type { Notifications } from './notifications/Notifications';
import type { Unsubscribe } from './Unsubscribe';
import type { NativeViews } from './views/NativeViews';

/** Keys may contain only letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PlainStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Clock {
  getTime(): EpochMs;
  /** Returns the offset of the phone's time zone at `time`: 540 in Japan. */
  getUtcOffsetMinutes(time: EpochMs): number;
  /** Calls `callback` once after `delayMs`. The returned function cancels it. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}

/** A hint for retries and status text. Requests are sent regardless of it. */
export interface NetworkMonitor {
  fetchIsConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInBackground(): boolean;
  subscribeToForeground(listener: () => void): Unsubscribe;
  hideSplashScreen(): void;
}

export interface BackgroundTask {
  /** Must be called synchronously while the entry module loads. `task` rejects on failure. */
  define(task: () => Promise<void>): void;
  /** Asks the operating system to run the defined task periodically. Safe to repeat. */
  register(): Promise<void>;
  /** Safe to call when the task is not registered. */
  unregister(): Promise<void>;
}

export interface CrashReporter {
  /** Reports an unexpected error by its type and stack. */
  reportError(error: unknown): void;
  /** Reports an expected kind of failure. `code` and `tags` must hold no personal data. */
  reportFailure(code: string, tags: Record<string, string>): void;
}

export interface CalendarEntry {
  title: string;
  startsAt: EpochMs;
  endsAt: EpochMs;
  location: string;
  notes: string;
}

export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens the phone's map app with a search for `query`. */
  openMap(query: string): Promise<void>;
  /** Opens the calendar's form with `entry` filled in. Returns false if a permission is refused. */
  openCalendarForm(entry: CalendarEntry): Promise<boolean>;
}

/** Links with the app's own scheme. */
export interface IncomingLinks {
  /** Returns null when no link has launched the app. */
  getLaunchUrl(): Promise<string | null>;
  /** `listener` receives each link that is opened while the app is running. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Writes `content` to a temporary UTF-8 file, unchanged, and opens the share sheet. */
  shareCsv(fileName: string, content: string): Promise<void>;
  /** Prints `html` to a temporary A4 PDF and opens the share sheet. */
  sharePdf(fileName: string, html: string): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}

export type HapticEffect = 'selection' | 'success' | 'error';

/** Everything that differs between a phone, the dev preview and a test. */
export interface PlatformServices {
  healthStore: HealthStore;
  secureStorage: SecureStorage;
  plainStorage: PlainStorage;
  notifications: Notifications;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  backgroundTask: BackgroundTask;
  crashReporter: CrashReporter;
  clock: Clock;
  links: SystemLinks;
  incomingLinks: IncomingLinks;
  sharing: Sharing;
  views: NativeViews;
  playHaptic(effect: HapticEffect): void;
  /** Themes what the system draws, such as Android's date dialogs. */
  setColorScheme(colorScheme: ColorScheme | 'system'): void;
  createUuid(): string;
  /** Returns an ISO 639 code such as `ja`. */
  getDeviceLanguageCode(): string | null;
}
