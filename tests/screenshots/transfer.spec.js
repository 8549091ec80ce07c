import {defineScene, loadHousehold} from './scenes';

async function openExport(app) {
  await loadHousehold(app);
  await app.press('Maria Santos', app.t('export.title'));
}

async function exportWithOutcome(app, outcome) {
  await openExport(app);
  await app.page.evaluate(
    value => window.preview.fakes.pdf.setOutcome(value),
    outcome,
  );
  await app.press(app.t('export.action'));
}

async function openBackupSheet(app) {
  await loadHousehold(app);
  await app.press(app.t('tabs.settings'), app.t('settings.saveBackup'));
}

/** Saves a backup file, lets `changeBackup` mutate it, and picks it to restore. */
async function pickBackup(app, changeBackup = () => {}) {
  await openBackupSheet(app);
  const backup = JSON.parse(await app.download(app.t('backup.save')));
  changeBackup(backup);
  await app.press(app.t('settings.restoreBackup'));
  await app.upload(app.t('restore.choose'), JSON.stringify(backup));
}

defineScene('export-sheet @main', async app => {
  await openExport(app);
  await app.press(app.t('export.periods.month'));
});

defineScene('export-progress', app => exportWithOutcome(app, 'hang'));
defineScene('export-failure', app => exportWithOutcome(app, 'failure'));
defineScene('backup-sheet', openBackupSheet);

defineScene('restore-intro', app =>
  app.press(app.t('tabs.settings'), app.t('settings.restoreBackup')),
);

defineScene('restore-preview @main', app =>
  pickBackup(app, backup => backup.workEntries.splice(0, 40)),
);

defineScene('restore-error', app =>
  pickBackup(app, backup => {
    backup.workEntries[11].start = '25:00';
  }),
);

defineScene('restore-done', async app => {
  await pickBackup(app);
  await app.press(app.t('restore.preview.confirm'));
});
