import {
  defineScene,
  loadHousehold,
  loadStaffWithoutRecords,
  openSegment,
  scrollTo,
} from './scenes';

async function openHours(app, name = 'Maria Santos', changeLedger = undefined) {
  await loadHousehold(app, changeLedger);
  await openSegment(app, name, 'hours');
}

const getFirstControl = (app, text) =>
  app.page.getByRole('button', {name: text}).first();

function removeThisYear(ledger) {
  delete ledger.workEntries[ledger.staff[0].id][2027];
}

defineScene('hours-short-rest @main', openHours);
defineScene('hours-split-shift @main', app => openHours(app, 'Almaz Bekele'));
defineScene('hours-overnight', app => openHours(app, 'Ravi Kumar'));

defineScene('hours-failed-week', app =>
  openHours(app, 'Maria Santos', ({referenceValues}) => {
    Object.assign(referenceValues.weeklyRestDays, {value: 3, userEdited: true});
  }),
);

defineScene('hours-leave-days', async app => {
  await openHours(app);
  await app.press(app.t('periods.previous.month'));
  const leaveDay = getFirstControl(
    app,
    app.t('hours.dayStatus.leave', {date: ''}),
  );
  // The list renders a week only when it comes near the screen.
  await app.page.mouse.wheel(0, 1600);
  await scrollTo(leaveDay);
});

defineScene('hours-future-days', async app => {
  await openHours(app);
  await app.callPreview('setToday', '2027-01-13');
});

defineScene('hours-empty-month', async app => {
  await loadStaffWithoutRecords(app);
  await openSegment(app, 'Maria Santos', 'hours');
});

defineScene('hours-day-sheet @main', async app => {
  await openHours(app);
  await getFirstControl(
    app,
    new RegExp(`^${app.t('restResults.shortRest')} ?[(（]`),
  ).click();
});

defineScene('hours-week-sheet', async app => {
  await openHours(app);
  await getFirstControl(app, app.t('restResults.weeklyOk')).click();
});

defineScene('hours-fill-week @main', async app => {
  await openHours(app, 'Maria Santos', removeThisYear);
  await app.press(app.t('fillWeek.action'));
});

defineScene('hours-fill-week-times', async app => {
  await openHours(app, 'Almaz Bekele');
  await app.press(app.t('fillWeek.action'), app.t('fillWeek.changeTimes'));
});

defineScene('hours-form @main', async app => {
  await openHours(app);
  await app.press(app.t('hours.add'));
  await app.pick(app.t('fields.start'), '22:00');
  await app.pick(app.t('fields.end'), '06:00');
  await app.press(app.t('format.minutes', {minutes: 30}));
});

defineScene('hours-form-overlap', async app => {
  await openHours(app);
  await app.press(app.t('hours.add'));
  await app.pick(app.t('fields.date'), '2027-01-08');
  await app.press(app.t('actions.save'));
});

defineScene('hours-form-warning', async app => {
  await openHours(app);
  await app.press(app.t('hours.add'));
  await app.pick(app.t('fields.date'), '2026-12-04');
});
