// What only a real layout can show: mirroring and the size of touch targets.
import {expect} from '@playwright/test';
import {test} from './previewDriver';
import {expectTexts} from './userActions';

const MIN_TOUCH_SIZE = 44;

async function listTabsFromLeft(page) {
  const tabs = await page.getByRole('tab').evaluateAll(elements =>
    elements.map(element => ({
      label: element.ariaLabel,
      left: element.getBoundingClientRect().left,
    })),
  );
  return tabs
    .sort((first, second) => first.left - second.left)
    .map(tab => tab.label);
}

function listSmallControls(page) {
  return page
    .locator(
      '[aria-label]:is(button, input, [role=tab], [role=radio], [role=checkbox], [role=switch])',
    )
    .filter({visible: true})
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(
            ({offsetWidth, offsetHeight}) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(element => element.ariaLabel),
      MIN_TOUCH_SIZE,
    );
}

test('switching to Arabic reverses the tabs on the screen', async ({
  app,
  page,
}) => {
  await app.press('Settings', 'Language', 'العربية');

  await app.runAndWaitForReload(() => app.press('Restart'));

  await expectTexts(app, 'بداية الأسبوع');
  expect(await listTabsFromLeft(page)).toEqual([
    'الإعدادات',
    'المرجع',
    'المواعيد',
    'العاملون',
  ]);
});

const SCREEN_PATHS = [
  [],
  ['Deadlines'],
  ['Reference'],
  ['Settings'],
  ['Maria Santos'],
  ['Maria Santos', 'Hours'],
  ['Maria Santos', 'Hours', 'Add hours'],
  ['Maria Santos', 'Hours', 'Fill week'],
  ['Maria Santos', 'Leave'],
  ['Maria Santos', 'Notes'],
  ['Maria Santos', 'Export records'],
];

for (const path of SCREEN_PATHS) {
  test(`every control is 44 points on Staff > ${path.join(' > ')}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width: 360, height: 740});
    await app.loadLedger(
      await app.callPreview('createSample', {workEntryCount: 90}),
    );

    await app.press(...path);

    expect(await listSmallControls(page)).toEqual([]);
  });
}
