import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { CrashReporter } from './PlatformServices';
import { redactSentryEvent } from './redactSentryEvent';

/** Also installs the handlers for uncaught errors and unhandled promise rejections. */
export function createSentryCrashReporter(dsn: string): CrashReporter {
  Sentry.init({
    dsn,
    release: `sanpoint@${Constants.expoConfig?.version}`,
    // The native SDKs attach an installation id, queue events on disk and bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    initialScope: { tags: { 'os.name': Platform.OS, 'os.version': String(Platform.Version) } },
    beforeSend: redactSentryEvent,
  });

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
    reportFailure(code, tags) {
      // The fingerprint groups events by `code`, and `redactSentryEvent` makes it the message.
      Sentry.captureEvent({ level: 'warning', tags, fingerprint: [code] });
    },
  };
}
