import { captureException, init } from '@sentry/react-native';
import { sentryOptions } from './sentryOptions';

// Metro inlines these imports, so without a DSN the SDK is never evaluated.

export function startCrashReports() {
  if (sentryOptions.dsn) {
    init({
      ...sentryOptions,
      // What the native SDKs report by themselves never passes `beforeSend`.
      // They only store and deliver the events that did. Android's reports of
      // freezes have no option here, and are turned off in its manifest.
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableAutoSessionTracking: false,
    });
  }
}

export function reportError(error: unknown) {
  if (sentryOptions.dsn) {
    captureException(error);
  }
}
