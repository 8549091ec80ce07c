import path from 'node:path';
import {test} from '../browser/previewDriver';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_WAIT_MS = 600;

/**
 * Captures the state that `arrange(app)` reaches as `<project>/<name>.png`. A
 * name that ends in `@main` is also captured narrow and with large text.
 */
export function defineScene(title, arrange = async () => {}) {
  test(title, async ({app}, {project}) => {
    await arrange(app);
    await app.page.waitForTimeout(ANIMATION_WAIT_MS);
    const fileName = `${title.replace(' @main', '')}.png`;
    await app.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, project.name, fileName),
    });
  });
}

/** Loads the sample household, after `changeLedger` has mutated it. */
export async function loadHousehold(
  app,
  changeLedger = () => {},
  options = {},
) {
  const ledger = await app.callPreview('createSample', {
    workEntryCount: 300,
    ...options,
  });
  changeLedger(ledger);
  await app.callPreview('setNotificationPermission', 'granted');
  await app.loadLedger(ledger);
}

export function setLapsed(ledger) {
  ledger.entitlement.state = 'lapsed';
}

/** Loads a free household of one person, who has no records yet. */
export function loadStaffWithoutRecords(
  app,
  {state = 'free', ...staffChanges} = {},
) {
  const clearRecords = ledger => {
    Object.assign(ledger, {
      deadlines: [],
      leaveEntries: [],
      workEntries: {},
      evaluationNotes: {},
    });
    Object.assign(ledger.staff[0], staffChanges);
    ledger.entitlement.state = state;
  };
  return loadHousehold(app, clearRecords, {staffCount: 1});
}

export async function openSegment(app, name, segment) {
  await app.press(name, app.t(`segments.${segment}`));
}

export async function scrollTo(locator) {
  await locator.evaluate(element => element.scrollIntoView({block: 'center'}));
}
