import arabic from '@translations/ar.json';
import japanese from '@translations/ja.json';
import {
  buildShift,
  chooseOption,
  getPageText,
  getTitle,
  launchApp,
  listLabels,
  listTexts,
  openTab,
  press,
  readStoredLedger,
  relaunchApp,
  returnToForeground,
} from '../support/appDriver';

async function openSettings(phoneOptions) {
  const phone = await launchApp({household: {}, ...phoneOptions});
  await openTab('Settings');
  return phone;
}

async function chooseLanguage(title) {
  await press(/^Language: /);
  await chooseOption(title);
}

async function switchToArabic() {
  await chooseLanguage('العربية');
  await press('Restart');
}

test('the language follows the system', async () => {
  const phone = await launchApp({household: {}, systemLocale: 'ar-AE'});

  expect(getTitle()).toBe(arabic.tabs.staff);
  expect(phone.restart.getRestartCount()).toBe(0);
});

test('a language of the same direction applies without a restart', async () => {
  const phone = await openSettings();

  await chooseLanguage('日本語');

  expect(getTitle()).toBe(japanese.tabs.settings);
  expect(phone.restart.getRestartCount()).toBe(0);
});

test('times follow the phone’s 12-hour setting on foreground', async () => {
  const phone = await launchApp({
    household: {workEntries: [buildShift('2027-01-08', '08:00-17:00')]},
  });

  phone.locale.set24HourClock(false);
  await returnToForeground();

  expect(listTexts()).toContain('Log today · 8:00 am–5:00 pm');
});

test('the privacy statement opens from Settings', async () => {
  await openSettings();

  await press('Privacy');

  expect(listTexts()).toContain('Your records stay on this phone');
  expect(getPageText()).toContain('gives no legal advice');
});

describe('a change of direction', () => {
  test('is announced, and Cancel changes nothing', async () => {
    const phone = await openSettings();

    await chooseLanguage('العربية');
    expect(getTitle()).toBe('Restart to change language');
    await press('Cancel');

    expect(listLabels()).toContain('Language: System');
    expect(phone.restart.getRestartCount()).toBe(0);
  });

  test('is on disk before the restart', async () => {
    let ledgerAtRestart;
    const phone = await openSettings({
      onRestart() {
        ledgerAtRestart = readStoredLedger(phone);
      },
    });

    await switchToArabic();

    expect((await ledgerAtRestart).settings.language).toBe('ar');
  });

  test('restarts once and returns to Settings once', async () => {
    const phone = await openSettings();
    await switchToArabic();

    await relaunchApp(phone);
    expect(getTitle()).toBe(arabic.tabs.settings);
    await relaunchApp(phone);

    expect(getTitle()).toBe(arabic.tabs.staff);
    expect(phone.restart.getRestartCount()).toBe(1);
  });

  test('shows English left to right on an Arabic phone', async () => {
    const phone = await launchApp({household: {}, systemLocale: 'ar-AE'});
    await openTab(arabic.tabs.settings);

    await press(new RegExp(`^${arabic.settings.language}`));
    await chooseOption('English');
    await press(arabic.actions.restart);
    await relaunchApp(phone);

    expect(getTitle()).toBe('Settings');
    expect(phone.i18nManager.isRTL).toBe(false);
  });

  test('follows a system language changed while the app was closed', async () => {
    const phone = await launchApp({household: {}});
    phone.locale.setLanguageTag('ar-AE');

    await relaunchApp(phone);
    expect(phone.restart.getRestartCount()).toBe(1);
    await relaunchApp(phone);

    expect(getTitle()).toBe(arabic.tabs.staff);
    expect(phone.i18nManager.isRTL).toBe(true);
  });

  test('does not loop when the phone loses the direction', async () => {
    const phone = await openSettings();
    phone.i18nManager.setLosingPreferences(true);
    await switchToArabic();

    await relaunchApp(phone);
    await relaunchApp(phone);

    expect(getTitle()).toBe(arabic.tabs.staff);
    expect(phone.restart.getRestartCount()).toBe(1);
  });

  test('does not restart while a change is unsaved', async () => {
    const phone = await openSettings();
    phone.fileSystem.setDiskFull(true);

    await switchToArabic();

    expect(listTexts()).toContain(arabic.saveFailure.title);
    expect(phone.restart.getRestartCount()).toBe(0);
  });

  test('applies at the next launch once Retry has saved it', async () => {
    const phone = await openSettings();
    phone.fileSystem.setDiskFull(true);
    await switchToArabic();

    phone.fileSystem.setDiskFull(false);
    await press(arabic.actions.retry);
    await relaunchApp(phone);

    expect(getTitle()).toBe(arabic.tabs.staff);
    expect(phone.i18nManager.isRTL).toBe(true);
  });
});
