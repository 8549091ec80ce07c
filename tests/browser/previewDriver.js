import fs from 'node:fs/promises';
import {expect, test as baseTest} from '@playwright/test';
import {PHONE_STATE_KEY} from '../../dev/preview/phoneState';
import {createI18n} from '../../src/translations/i18n';

const START_TIME = new Date(2027, 0, 10, 12);

const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox'];
const SYSTEM_LOCALES = {en: 'en-AE', ar: 'ar-AE', ja: 'ja-JP'};

/** Matches a label that is `name`, or `name` followed by a value or a list. */
function toLabelPattern(name) {
  if (name instanceof RegExp) {
    return name;
  }
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedName}($|[,:：、،])`);
}

/** Drives the preview as a user would, and through `window.preview`. */
function createPreviewDriver(page, language) {
  const {t} = createI18n(language);

  /** The last match is the topmost, since sheets come last in the document. */
  const getControl = name =>
    CONTROL_ROLES.map(role =>
      page.getByRole(role, {name: toLabelPattern(name)}),
    )
      .reduce((union, locator) => union.or(locator))
      .last();

  const callPreview = (method, ...args) =>
    page.evaluate(call => window.preview[call.method](...call.args), {
      method,
      args,
    });

  const waitForLaunch = async () => {
    await page.waitForFunction(() => window.preview);
    await expect(page.getByRole('heading').first()).toBeVisible();
  };

  async function runAndWaitForReload(callback) {
    await Promise.all([page.waitForEvent('load'), callback()]);
    await waitForLaunch();
  }

  async function press(...names) {
    for (const name of names) {
      await getControl(name).click();
    }
  }

  return {
    page,
    t,
    getControl,
    callPreview,
    press,
    runAndWaitForReload,
    getText: text => page.getByText(text).filter({visible: true}).last(),
    reload: () => runAndWaitForReload(() => page.reload()),
    loadLedger: ledger =>
      runAndWaitForReload(() => callPreview('loadLedger', ledger)),
    fill: (name, text) =>
      page.getByRole('textbox', {name, exact: true}).last().fill(text),
    select: (name, value) =>
      page.getByRole('combobox', {name}).selectOption(value),

    /** Sets the date or time field `name` to the stored form `value`. */
    async pick(name, value) {
      await press(name);
      await page.getByTestId('date-picker-input').fill(value);
      await press(t('actions.done'));
      await expect(page.getByTestId('date-picker-input')).toHaveCount(0);
    },

    /** Presses `name` and returns the text of the file that it shares. */
    async download(name) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        press(name),
      ]);
      return fs.readFile(await download.path(), 'utf8');
    },

    /** Presses `name` and picks a file that holds `text`. */
    async upload(name, text) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        press(name),
      ]);
      await chooser.setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      });
    },

    async open(search) {
      await page.addInitScript(
        ({key, state}) => {
          if (localStorage.getItem(key) === null) {
            localStorage.setItem(key, JSON.stringify(state));
          }
        },
        {
          key: PHONE_STATE_KEY,
          state: {
            systemLocale: SYSTEM_LOCALES[language],
            clockOffsetMs: START_TIME - Date.now(),
          },
        },
      );
      await page.goto(`/app.html${search}`);
      await waitForLaunch();
    },
  };
}

// The phone runs these animations natively. The preview's renderer cannot.
function isRendererNotice(text) {
  return text.includes('`useNativeDriver` is not supported');
}

/** Opens a fresh install. `listProblems()` returns its errors and warnings. */
export async function openPreview(page, {language = 'en', fontScale = 1} = {}) {
  const problems = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(message.text());
    }
  });
  const driver = createPreviewDriver(page, language);
  await driver.open(fontScale === 1 ? '' : `?fontScale=${fontScale}`);
  return {
    ...driver,
    listProblems: () => problems.filter(text => !isRendererNotice(text)),
  };
}

/** Adds the `app` fixture. Any console error or warning fails the test. */
export const test = baseTest.extend({
  language: ['en', {option: true}],
  fontScale: [1, {option: true}],
  expectsErrors: [false, {option: true}],

  async app({page, language, fontScale, expectsErrors}, provideFixture) {
    const app = await openPreview(page, {language, fontScale});
    await provideFixture(app);
    if (!expectsErrors) {
      expect(app.listProblems()).toEqual([]);
    }
  },
});
