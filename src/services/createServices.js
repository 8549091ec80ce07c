import {createBackupFiles} from './backup/backupFiles';
import {createStaffExporter} from './export/staffExporter';
import {createLayoutDirection} from './layoutDirection';
import {createReminderScheduler} from './notifications/reminderScheduler';
import {createSharedFiles} from './sharedFiles';
import {createLedgerStorage} from './storage/ledgerStorage';

/** Builds the app's adapters over the native libraries, or over their fakes. */
export function createServices(nativeDependencies) {
  const {billing, clock, DatePicker, locale, restart} = nativeDependencies;
  const sharedFiles = createSharedFiles(nativeDependencies);
  return {
    billing,
    clock,
    DatePicker,
    sharedFiles,
    backupFiles: createBackupFiles({...nativeDependencies, sharedFiles}),
    exporter: createStaffExporter({...nativeDependencies, sharedFiles}),
    layoutDirection: createLayoutDirection(nativeDependencies),
    reminders: createReminderScheduler(nativeDependencies),
    storage: createLedgerStorage(nativeDependencies),
    getSystemLocale: () => ({
      locales: locale.getLocales(),
      uses24HourClock: locale.uses24HourClock(),
    }),
    restartApp: () => restart.restart(),
  };
}
