import { name, version } from '../../../package.json';
import { sentryOptions } from './sentryOptions';

async function send(error: unknown) {
  // Fetched at the first error, so most visits never load it.
  const { captureException, dedupeIntegration, init, isInitialized } =
    await import('@sentry/browser');
  if (!isInitialized()) {
    init({
      ...sentryOptions,
      release: `${name}-web-${process.env.APP_NAME}@${version}`,
      defaultIntegrations: [dedupeIntegration()],
    });
  }
  captureException(error);
}

export function reportError(error: unknown) {
  if (sentryOptions.dsn && navigator.onLine) {
    // Reporting a failure to report would never end.
    send(error).catch(() => {});
  }
}

export function startCrashReports() {
  window.addEventListener('error', ({ error }) => error && reportError(error));
  window.addEventListener('unhandledrejection', ({ reason }) =>
    reportError(reason),
  );
}
