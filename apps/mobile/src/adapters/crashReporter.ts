import { captureException, init } from '@sentry/react-native';

import type { CrashReporter } from '../types/device.types';
import { scrubBreadcrumb, scrubEvent } from './scrubCrashReport';

/** Without `dsn`, nothing is reported. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      // Native crash reports bypass the JavaScript hooks, so the native SDKs must not record URLs or taps.
      enableNetworkBreadcrumbs: false,
      enableAutoBreadcrumbTracking: false,
      enableUserInteractionBreadcrumbs: false,
      beforeBreadcrumb: scrubBreadcrumb,
      beforeSend: scrubEvent,
    });
  }
  return { reportError: error => void captureException(error) };
}
