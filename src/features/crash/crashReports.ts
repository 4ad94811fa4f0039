import { crashReportSchema, type CrashReport } from '@spanwise/core';
import type { ErrorUtils } from 'react-native';
import type { Services } from '../../shared/services/Services';
import type { AppInfo } from '../../shared/services/system';
import { logError } from '../../store/logError';
import { openStoredDocument } from '../../store/storedDocument';

const FORMAT_VERSION = 1;
const MAX_FRAME_COUNT = 50;
const MAX_FRAME_LENGTH = 300;

export type CrashServices = Pick<Services, 'api' | 'appInfo' | 'storage'>;

/** Drops the message, which can quote the user's data, and directories, which identify an install. */
function getAnonymousFrames({ stack = '', message }: Error): string[] {
  return stack
    .split('\n')
    .slice(message.split('\n').length)
    .map(line => line.trim())
    .filter(line => line.startsWith('at '))
    .slice(0, MAX_FRAME_COUNT)
    .map(frame => frame.replace(/(^at |\()[^()]*\//, '$1').slice(0, MAX_FRAME_LENGTH));
}

export function createCrashReport(error: unknown, { version, platform }: AppInfo): CrashReport {
  const isError = error instanceof Error;
  return crashReportSchema.parse({
    errorName: isError ? error.name : typeof error,
    stackFrames: isError ? getAnonymousFrames(error) : [],
    appVersion: version,
    platform,
  });
}

function openStoredReport({ storage }: CrashServices) {
  return openStoredDocument<CrashReport>(storage, 'crashReport', FORMAT_VERSION);
}

async function storeCrashReport(services: CrashServices, error: unknown): Promise<void> {
  await openStoredReport(services).write(createCrashReport(error, services.appInfo));
}

/** The report stays stored until the backend has received it. */
export async function sendStoredCrashReport(services: CrashServices): Promise<void> {
  const storedReport = openStoredReport(services);
  const report = await storedReport.read();
  if (report) {
    await services.api.reportCrash(report);
    await storedReport.remove();
  }
}

export async function reportCrash(services: CrashServices, error: unknown): Promise<void> {
  await storeCrashReport(services, error);
  await sendStoredCrashReport(services);
}

/**
 * Records errors that are thrown outside rendering. React Native's own handler ends the process
 * on a fatal error, so it runs after the report is stored, and the next launch sends the report.
 */
export function recordUncaughtErrors(errorUtils: ErrorUtils, services: CrashServices): void {
  const defaultHandler = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error: unknown, isFatal) => {
    void storeCrashReport(services, error)
      .catch(logError)
      .then(() => defaultHandler(error, isFatal));
  });
}
