import {
  defineScene,
  loadHousehold,
  loadStaffWithoutRecords,
  setLapsed,
} from './scenes';

async function openNewDeadline(app) {
  await loadHousehold(app);
  await app.press('Maria Santos', app.t('deadlines.add'));
}

defineScene('deadlines-tab @main', async app => {
  await loadHousehold(app);
  await app.press(app.t('tabs.deadlines'));
});

defineScene('deadlines-tab-empty', app => app.press(app.t('tabs.deadlines')));

defineScene('deadlines-tab-paused', async app => {
  await loadHousehold(app, setLapsed);
  await app.press(app.t('tabs.deadlines'));
});

defineScene('deadlines-tab-permission-denied', async app => {
  await loadHousehold(app);
  await app.callPreview('setNotificationPermission', 'denied');
  await app.press(app.t('tabs.deadlines'));
});

defineScene('deadlines-segment @main', async app => {
  await loadHousehold(app);
  await app.press('Maria Santos');
});

defineScene('deadlines-renew-sheet @main', async app => {
  await loadHousehold(app, ({deadlines}) => {
    Object.assign(deadlines[0], {
      previousExpiryDates: ['2025-02-03'],
      notes: 'File 201/2025/1234567',
    });
  });
  await app.press('Maria Santos');
  await app.press(
    new RegExp(`^${app.t('renew.action')}.*Residence visa`),
    app.t('renew.yearsLater', {count: 2}),
  );
});

defineScene('deadline-form-visa @main', async app => {
  await openNewDeadline(app);
  await app.pick(app.t('fields.expiryDate'), '2027-04-10');
});

defineScene('deadline-form-contract-free', async app => {
  await loadStaffWithoutRecords(app);
  await app.press(
    'Maria Santos',
    app.t('deadlines.add'),
    app.t('deadlineTypes.contract'),
    app.t('actions.save'),
  );
});

defineScene('deadline-form-suggestions', async app => {
  await openNewDeadline(app);
  await app.press(
    app.t('deadlineTypes.other'),
    app.t('deadlineSuggestions.emiratesId'),
  );
});

defineScene('deadline-form-none-left', async app => {
  await openNewDeadline(app);
  await app.pick(app.t('fields.expiryDate'), '2027-01-15');
});

defineScene('deadline-form-permission-denied', async app => {
  await openNewDeadline(app);
  await app.callPreview('setNotificationPermission', 'denied');
  await app.pick(app.t('fields.expiryDate'), '2027-02-20');
});
