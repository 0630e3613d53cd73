import type * as Crashlytics from '@react-native-firebase/crashlytics';
import type {ErrorUtils} from 'react-native';
import type {CrashReporter} from './crashReporter';
import {redactError} from './redactError';

export type CrashlyticsLibrary = Pick<typeof Crashlytics, 'getCrashlytics' | 'recordError'>;

export function createPhoneCrashReporter(
  loadLibrary: () => Promise<CrashlyticsLibrary>,
  errorUtils: ErrorUtils,
): CrashReporter {
  async function startCrashlytics() {
    const library = await loadLibrary();
    // Throws in a build without Firebase's settings file. Otherwise it installs a global handler.
    const crashlytics = library.getCrashlytics();
    if (crashlytics.isCrashlyticsCollectionEnabled) {
      const reportUncaughtError = errorUtils.getGlobalHandler();
      errorUtils.setGlobalHandler((error, isFatal) =>
        reportUncaughtError(redactError(error, 'uncaught'), isFatal),
      );
    }
    return (error: Error, context: string) => library.recordError(crashlytics, error, context);
  }

  // A report that cannot be made is dropped: there is nowhere left to report that to.
  const pendingSender = startCrashlytics().catch(() => null);

  return {
    recordError(error, context) {
      pendingSender
        .then(sendReport => sendReport?.(redactError(error, context), context))
        .catch(() => undefined);
    },
  };
}
