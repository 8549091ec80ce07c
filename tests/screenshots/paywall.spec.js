import {
  defineScene,
  loadHousehold,
  loadStaffWithoutRecords,
  openSegment,
  setLapsed,
} from './scenes';

async function openPaywall(app, connection = 'online') {
  await loadStaffWithoutRecords(app);
  await app.callPreview('setConnection', connection);
  await app.press(app.t('staff.add'));
}

async function purchaseSubscription(app, outcome) {
  await openPaywall(app);
  await app.callPreview('setPurchaseOutcome', outcome);
  await app.press(app.t('paywall.subscribe'));
}

defineScene('paywall-add-staff @main', openPaywall);
defineScene('paywall-loading', app => openPaywall(app, 'slow'));
defineScene('paywall-prices-unavailable', app => openPaywall(app, 'offline'));
defineScene('paywall-purchasing', app => purchaseSubscription(app, 'timeout'));
defineScene('paywall-pending', app => purchaseSubscription(app, 'pending'));
defineScene('paywall-refused', app => purchaseSubscription(app, 'refused'));

defineScene('paywall-timeout', async app => {
  await openPaywall(app, 'slow');
  await app.getControl(app.t('actions.retry')).waitFor();
});

defineScene('paywall-nothing-to-restore', async app => {
  await openPaywall(app);
  await app.press(app.t('paywall.restore'));
});

defineScene('paywall-terms', async app => {
  await openPaywall(app);
  await app.press(app.t('documents.terms.title'));
});

defineScene('paywall-reminders', async app => {
  await loadStaffWithoutRecords(app);
  await app.press(
    'Maria Santos',
    app.t('deadlines.add'),
    app.t('reminders.title'),
  );
});

defineScene('paywall-pay', async app => {
  await loadStaffWithoutRecords(app);
  await openSegment(app, 'Maria Santos', 'pay');
});

defineScene('paywall-notes', async app => {
  await loadStaffWithoutRecords(app);
  await openSegment(app, 'Maria Santos', 'notes');
  await app.press(app.t('paywall.unlock'));
});

defineScene('paywall-edit-records', async app => {
  await loadHousehold(app, setLapsed);
  await app.press('Ravi Kumar', app.t('deadlines.add'));
});

defineScene('paywall-settings', app =>
  app.press(app.t('tabs.settings'), app.t('subscription.free.title')),
);
