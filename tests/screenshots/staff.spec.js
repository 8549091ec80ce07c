import {
  defineScene,
  loadHousehold,
  loadStaffWithoutRecords,
  scrollTo,
  setLapsed,
} from './scenes';

const LONG_NAME =
  'Maria Concepcion de los Angeles Santos-Villanueva y Rodriguez del Monte Carmelas';

const pressLogToday = app =>
  app.press(new RegExp(`^${app.t('logToday.action')}.*Maria`));

function endEmployment(ledger) {
  ledger.staff[1].endDate = '2026-12-31';
}

async function openProfileForm(app) {
  await loadHousehold(app);
  await app.press('Maria Santos', app.t('staff.edit'));
}

defineScene('staff-first-run @main');
defineScene('staff-empty', app => app.reload());
defineScene('staff-one-no-deadline', loadStaffWithoutRecords);
defineScene('staff-many @main', loadHousehold);

defineScene('staff-negative-leave-other-scripts', app =>
  loadHousehold(app, ({staff}) => {
    Object.assign(staff[0], {name: 'ماريا سانتوس', annualEntitlementDays: 2});
    Object.assign(staff[1], {
      name: '佐藤 太郎',
      role: 'other',
      roleOther: 'Tutor (معلّم)',
    });
  }),
);

defineScene('staff-logged-today @main', async app => {
  await loadHousehold(app);
  await pressLogToday(app);
});

defineScene('staff-short-rests-sheet', async app => {
  await loadHousehold(app);
  await app.press(app.t('overview.shortRests'));
});

defineScene('staff-no-short-rests-sheet', async app => {
  await loadStaffWithoutRecords(app);
  await app.press(app.t('overview.shortRests'));
});

defineScene('staff-former', async app => {
  await loadHousehold(app, endEmployment);
  await scrollTo(app.getControl('Ravi Kumar'));
});

defineScene('staff-lapsed', app => loadHousehold(app, setLapsed));

defineScene('staff-not-saved', async app => {
  await loadHousehold(app);
  await app.callPreview('setDiskFull', true);
  await pressLogToday(app);
  await app.press(app.t('actions.dismiss'));
});

defineScene('staff-form-add @main', app =>
  app.press(app.t('welcome.addFirst')),
);

defineScene('staff-form-errors', async app => {
  await app.press(app.t('welcome.addFirst'));
  await app.select(app.t('fields.role'), 'other');
  await app.fill(app.t('fields.rate.monthly'), '2.500');
  await app.press(app.t('actions.save'));
});

defineScene('staff-form-date-wheel @main', app =>
  app.press(app.t('welcome.addFirst'), app.t('fields.startDate')),
);

defineScene('staff-form-discard-sheet @main', async app => {
  await app.press(app.t('welcome.addFirst'));
  await app.fill(app.t('fields.name'), 'Maria');
  await app.press(app.t('actions.back'));
});

defineScene('staff-form-edit', async app => {
  await openProfileForm(app);
  await scrollTo(app.getControl(app.t('deleteStaff.action')));
});

defineScene('staff-form-end-employment', async app => {
  await openProfileForm(app);
  await app.press(app.t('employment.end'));
});

defineScene('staff-form-delete-sheet @main', async app => {
  await openProfileForm(app);
  await app.press(app.t('deleteStaff.action'));
});

defineScene('detail-read-only', async app => {
  await loadHousehold(app, setLapsed);
  await app.press('Ravi Kumar');
});

defineScene('detail-former', async app => {
  await loadHousehold(app, endEmployment);
  await app.press('Ravi Kumar');
});

defineScene('detail-long-name @main', async app => {
  await loadStaffWithoutRecords(app, {name: LONG_NAME});
  await app.press(LONG_NAME);
});

defineScene('detail-not-started', async app => {
  await loadStaffWithoutRecords(app, {startDate: '2027-03-01'});
  await app.press('Maria Santos', app.t('segments.hours'));
});
