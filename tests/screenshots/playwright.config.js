const path = require('node:path');
const baseConfig = require('../../playwright.config');

const SMALL_PHONE = {width: 320, height: 568};
const MAIN_SCENES = /@main/;

module.exports = {
  ...baseConfig,
  testDir: __dirname,
  fullyParallel: true,
  workers: '100%',
  reporter: 'dot',
  use: {...baseConfig.use, deviceScaleFactor: 2, actionTimeout: 20000},
  webServer: {...baseConfig.webServer, cwd: path.join(__dirname, '../..')},
  projects: [
    {name: 'en-light', use: {language: 'en'}},
    {name: 'ar-dark', use: {language: 'ar', colorScheme: 'dark'}},
    {name: 'ja-light', use: {language: 'ja'}},
    {name: 'en-narrow', grep: MAIN_SCENES, use: {viewport: SMALL_PHONE}},
    {name: 'en-large-text', grep: MAIN_SCENES, use: {fontScale: 2}},
  ],
};
