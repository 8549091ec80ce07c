import {defineScene, loadHousehold, setLapsed} from './scenes';

const openSettings = (app, ...keys) =>
  app.press(...['tabs.settings', ...keys].map(key => app.t(key)));

async function editDailyRest(app, text) {
  const title = app.t('reference.dailyRestHours.title');
  await app.press(app.t('tabs.reference'), app.t('reference.edit', {title}));
  await app.fill(app.t('reference.dailyRestHours.field'), text);
}

defineScene('reference-default @main', app =>
  app.press(app.t('tabs.reference')),
);
defineScene('reference-edit-sheet', app => editDailyRest(app, '10'));

defineScene('reference-edited', async app => {
  await editDailyRest(app, '10');
  await app.press(app.t('actions.save'));
});

defineScene('reference-error', async app => {
  await editDailyRest(app, '30');
  await app.press(app.t('actions.save'));
});

defineScene('reference-review-due', async app => {
  await app.callPreview('setToday', '2028-02-01');
  await app.press(app.t('tabs.reference'));
});

defineScene('settings-free', openSettings);

defineScene('settings-pro @main', async app => {
  await loadHousehold(app);
  await openSettings(app);
});

defineScene('settings-lapsed', async app => {
  await loadHousehold(app, setLapsed);
  await openSettings(app);
});

defineScene('settings-language-sheet', app =>
  openSettings(app, 'settings.language'),
);
defineScene('settings-week-start-sheet', app =>
  openSettings(app, 'settings.weekStart'),
);
defineScene('settings-privacy', app =>
  openSettings(app, 'documents.privacy.title'),
);
defineScene('settings-terms', app =>
  openSettings(app, 'documents.terms.title'),
);
defineScene('settings-nothing-to-restore', app =>
  openSettings(app, 'settings.restorePurchases'),
);

defineScene('settings-restart-sheet', async app => {
  const isArabic = await app.page.evaluate(() => document.dir === 'rtl');
  await openSettings(
    app,
    'settings.language',
    isArabic ? 'languages.en' : 'languages.ar',
  );
  await app.getText(app.t('settings.restart.title')).waitFor();
});

defineScene('settings-purchases-restored', async app => {
  await app.page.evaluate(() => window.preview.fakes.billing.setState('pro'));
  await openSettings(app, 'settings.restorePurchases');
});

defineScene('settings-store-unreachable', async app => {
  await app.callPreview('setConnection', 'offline');
  await openSettings(app, 'settings.restorePurchases');
});
