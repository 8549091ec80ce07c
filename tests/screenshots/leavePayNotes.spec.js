import {
  defineScene,
  loadHousehold,
  loadStaffWithoutRecords,
  openSegment,
  setLapsed,
} from './scenes';

async function openMaria(app, segment, changeLedger) {
  await loadHousehold(app, changeLedger);
  await openSegment(app, 'Maria Santos', segment);
}

async function openEmptySegment(app, segment, options) {
  await loadStaffWithoutRecords(app, options);
  await openSegment(app, 'Maria Santos', segment);
}

async function enterLeaveAcrossAnniversary(app) {
  await openMaria(app, 'leave');
  await app.press(app.t('leave.add'));
  await app.pick(app.t('fields.firstDay'), '2027-06-20');
  await app.pick(app.t('fields.lastDay'), '2027-07-19');
}

defineScene('leave-current-year @main', app => openMaria(app, 'leave'));
defineScene('leave-empty', app => openEmptySegment(app, 'leave'));

defineScene('leave-past-year', async app => {
  await openMaria(app, 'leave');
  await app.press(app.t('periods.previous.year'));
});

defineScene('leave-negative', app =>
  openMaria(app, 'leave', ({staff}) => {
    staff[0].annualEntitlementDays = 2;
  }),
);

defineScene('leave-form @main', enterLeaveAcrossAnniversary);

defineScene('leave-across-anniversary', async app => {
  await enterLeaveAcrossAnniversary(app);
  await app.press(app.t('actions.save'));
});

defineScene('pay-month @main', app => openMaria(app, 'pay'));
defineScene('pay-rate-not-set', app =>
  openEmptySegment(app, 'pay', {state: 'pro', rate: null}),
);

defineScene('pay-custom-range', async app => {
  await openMaria(app, 'pay');
  await app.press(app.t('pay.periods.custom'));
  await app.pick(app.t('fields.firstDay'), '2027-01-25');
  await app.pick(app.t('fields.lastDay'), '2027-02-24');
});

defineScene('pay-hourly', async app => {
  await loadHousehold(app);
  await openSegment(app, 'Ravi Kumar', 'pay');
});

defineScene('pay-locked', async app => {
  await openEmptySegment(app, 'pay');
  await app.press(app.t('actions.close'));
});

defineScene('notes-list @main', app => openMaria(app, 'notes'));
defineScene('notes-empty', app =>
  openEmptySegment(app, 'notes', {state: 'pro'}),
);
defineScene('notes-read-only', app => openMaria(app, 'notes', setLapsed));
defineScene('notes-locked', app => openEmptySegment(app, 'notes'));

defineScene('notes-form', async app => {
  await openMaria(app, 'notes');
  await app.press(app.t('notes.edit'));
});

defineScene('leave-long-note', app =>
  openMaria(app, 'leave', ({leaveEntries}) =>
    leaveEntries.forEach(entry => {
      entry.note = 'Flew home for her sister’s wedding. '.repeat(6).trim();
    }),
  ),
);
