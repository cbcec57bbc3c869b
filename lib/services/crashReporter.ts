import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { scrubCrashEvent } from '@/lib/services/scrubCrashEvent';
import type { CrashReporter } from '@/types/services';

/** Without `dsn` the SDK is never initialized, and its functions do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      // The native transport stores events while offline and bypasses `beforeSend`.
      enableNative: false,
      // Only the native SDK would detect these.
      release: `studshelf@${Constants.expoConfig?.version}`,
      dist: Platform.OS,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      beforeSend: scrubCrashEvent,
    });
  }

  return {
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: (error) => void Sentry.captureException(error),
    reportSyncFailure: ({ recordType, errorCode }) =>
      void Sentry.captureMessage('Synchronization failed', {
        level: 'warning',
        tags: { recordType, errorCode },
        fingerprint: ['sync-failure', recordType, errorCode],
      }),
  };
}
