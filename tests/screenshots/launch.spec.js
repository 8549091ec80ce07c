import {test} from '../browser/previewDriver';
import {defineScene, loadHousehold} from './scenes';

/** Zero-fills the stored files whose names match `source`, then relaunches. */
async function damageFiles(app, source, {isNewestOnly = false} = {}) {
  await app.page.evaluate(
    options => {
      const {fileSystem} = window.preview.fakes;
      const paths = fileSystem
        .listFilePaths()
        .filter(path => new RegExp(options.source).test(path));
      const damagedPaths = options.isNewestOnly ? paths.slice(-1) : paths;
      damagedPaths.forEach(path => fileSystem.damageFile(path, 'zeroFilled'));
    },
    {source, isNewestOnly},
  );
  await app.reload();
}

defineScene('launch-splash', async app => {
  // The app waits on its splash screen while the file system does not answer.
  await app.page.addInitScript(() =>
    Object.defineProperty(window, 'preview', {
      set(controls) {
        controls.fakes.fileSystem.stopAtCall(0);
      },
    }),
  );
  await app.page.reload();
  await app.page.getByRole('progressbar').waitFor();
});

defineScene('launch-earlier-copy', async app => {
  await loadHousehold(app);
  await damageFiles(app, 'manifest-', {isNewestOnly: true});
});

defineScene('launch-missing-year', async app => {
  await loadHousehold(app);
  await damageFiles(app, 'workEntries-.*-2026-', {isNewestOnly: true});
});

defineScene('launch-unreadable @main', async app => {
  await loadHousehold(app);
  await damageFiles(app, 'manifest-');
});

defineScene('launch-fresh-start-sheet', async app => {
  await loadHousehold(app);
  await damageFiles(app, 'manifest-');
  await app.press(app.t('recovery.freshStart.action'));
});

defineScene('launch-newer-format', async app => {
  await loadHousehold(app);
  await app.page.evaluate(() => {
    const {fileSystem} = window.preview.fakes;
    const path = `${fileSystem.DocumentDirectoryPath}/ledger/manifest-999.json`;
    return fileSystem.writeFile(path, '{"formatVersion":2}', 'utf8');
  });
  await app.reload();
});

test.describe(() => {
  test.use({expectsErrors: true});

  defineScene('launch-unexpected-error', app =>
    loadHousehold(app, ledger => {
      ledger.staff[0].name = null;
    }),
  );
});
