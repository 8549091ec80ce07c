import {createFakeBilling} from './fakeBilling';
import {createFakeClock} from './fakeClock';
import FakeDatePicker from './FakeDatePicker';
import {createFakeDocumentPicker} from './fakeDocumentPicker';
import {createFakeFileSystem} from './fakeFileSystem';
import {createFakeI18nManager, createFakeRestart} from './fakeLayoutDirection';
import {createFakeLocale} from './fakeLocale';
import {createFakeNotifications} from './fakeNotifications';
import {createFakePdf} from './fakePdf';
import {createFakeShare} from './fakeShare';

const DEFAULT_NOW = new Date(2027, 0, 10, 12);

/**
 * Returns the app's `nativeDependencies`, made of fakes. An option that is named
 * after a member replaces it, also in the members that depend on it.
 */
export function createFakeDependencies({
  platform = 'ios',
  now = DEFAULT_NOW,
  systemLocale = 'en-AE',
  entitlementState = 'free',
  notificationPermission = 'undetermined',
  onShare = () => {},
  chooseFile = async () => null,
  onRestart,

  clock = createFakeClock(now),
  locale = createFakeLocale({languageTag: systemLocale}),
  i18nManager = createFakeI18nManager({locale}),
  restart = createFakeRestart({onRestart}),
  fileSystem = createFakeFileSystem({platform, clock}),
  notifications = createFakeNotifications({
    platform,
    clock,
    permission: notificationPermission,
  }),
  billing = createFakeBilling({state: entitlementState, delayMs: 0}),
  pdf = createFakePdf({fileSystem}),
  share = createFakeShare({fileSystem, onShare}),
  documentPicker = createFakeDocumentPicker({fileSystem, chooseFile}),
  DatePicker = FakeDatePicker,
} = {}) {
  return {
    fileSystem,
    notifications,
    billing,
    pdf,
    share,
    documentPicker,
    locale,
    i18nManager,
    restart,
    clock,
    DatePicker,
  };
}
