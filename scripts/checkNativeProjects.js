// Checks the parts of the Android and iOS builds that need neither platform's SDK.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies, version} = require('../package.json');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const CODEGEN_DIRECTORY = 'build/codegen';
const PLATFORMS = ['android', 'ios'];
const LANGUAGES = ['ar', 'en', 'ja'];
// The days left on a ten-year passport have four digits.
const MAX_PLURAL_COUNT = 9999;

function readText(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}

function assertFileContains(filePath, expectedText) {
  assert.ok(
    readText(filePath).includes(expectedText),
    `${filePath} does not contain "${expectedText}".`,
  );
}

function runReactNative(...commandArguments) {
  return execFileSync('npx', ['react-native', ...commandArguments], {
    encoding: 'utf8',
  });
}

function isNativeLibrary(packageName) {
  const fileNames = fs.readdirSync(`node_modules/${packageName}`);
  const hasNativeCode = fileNames.some(
    name => name === 'android' || name.endsWith('.podspec'),
  );
  return hasNativeCode && packageName !== 'react-native';
}

function checkAutolinking(libraryNames) {
  const linkedLibraries = JSON.parse(runReactNative('config')).dependencies;
  for (const libraryName of libraryNames) {
    for (const platform of PLATFORMS) {
      assert.ok(
        linkedLibraries[libraryName]?.platforms[platform],
        `Autolinking omits ${libraryName} on ${platform}.`,
      );
    }
  }
  console.log(
    `Autolinking lists ${libraryNames.length} libraries on both platforms.`,
  );
}

function checkCodegen(libraryNames) {
  const specNames = libraryNames
    .map(name => JSON.parse(readText(`node_modules/${name}/package.json`)))
    .filter(
      ({codegenConfig}) =>
        codegenConfig && !codegenConfig.includesGeneratedCode,
    )
    .map(({codegenConfig}) => codegenConfig.name);
  fs.rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
  for (const platform of PLATFORMS) {
    const outputDirectory = `${CODEGEN_DIRECTORY}/${platform}`;
    runReactNative(
      'codegen',
      '--platform',
      platform,
      '--outputPath',
      outputDirectory,
    );
    const outputPaths = fs.readdirSync(outputDirectory, {recursive: true});
    for (const specName of specNames) {
      assert.ok(
        outputPaths.some(outputPath => outputPath.includes(specName)),
        `Codegen omits ${specName} on ${platform}.`,
      );
    }
  }
  console.log(`Codegen generates ${specNames.length} specs on both platforms.`);
}

function checkPatches() {
  const providersPath = `${CODEGEN_DIRECTORY}/ios/build/generated/ios/ReactCodegen/RCTModuleProviders.mm`;
  assert.ok(
    !readText(providersPath).includes('RNDatePicker'),
    `${providersPath} maps RNDatePicker, which is not an RCTModuleProvider.`,
  );
  // A wheel can stop turning after its view is recycled, which resets the emitter.
  assertFileContains(
    'node_modules/react-native-date-picker/ios/RNDatePicker.mm',
    'if (!_eventEmitter)',
  );
  const pdfModulePath =
    'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt';
  assert.ok(
    !/Log\..*\$(options|htmlString)/.test(readText(pdfModulePath)),
    `${pdfModulePath} logs the report's HTML.`,
  );
  console.log('The native library patches are in effect.');
}

// Hermes uses the polyfill. Jest and the preview have Intl.PluralRules built in.
function checkPluralRulesPolyfill() {
  const PolyfillRules = require('intl-pluralrules/plural-rules');
  for (const language of LANGUAGES) {
    const polyfillRules = new PolyfillRules(language);
    const builtInRules = new Intl.PluralRules(language);
    for (let count = 0; count <= MAX_PLURAL_COUNT; count += 1) {
      assert.equal(
        polyfillRules.select(count),
        builtInRules.select(count),
        `intl-pluralrules selects the wrong ${language} form for count ${count}.`,
      );
    }
  }
  console.log('The plural rules polyfill agrees with Intl.PluralRules.');
}

// Android needs no list: Gradle copies the whole directory.
function checkFonts() {
  const fontPaths = fs
    .readdirSync('assets/fonts')
    .filter(name => name.endsWith('.ttf'))
    .map(name => `fonts/${name}`);
  for (const fontPath of [...fontPaths, 'MaterialDesignIcons.ttf']) {
    assertFileContains('ios/Sijil/Info.plist', `<string>${fontPath}</string>`);
  }
  console.log(
    `Info.plist registers ${fontPaths.length} text fonts and the icon font.`,
  );
}

function checkVersions() {
  assertFileContains('android/app/build.gradle', `versionName "${version}"`);
  assertFileContains(
    'ios/Sijil.xcodeproj/project.pbxproj',
    `MARKETING_VERSION = ${version};`,
  );
  console.log(`Both projects have version ${version}.`);
}

process.chdir(PROJECT_DIRECTORY);
const nativeLibraryNames = Object.keys(dependencies).filter(isNativeLibrary);
checkAutolinking(nativeLibraryNames);
checkCodegen(nativeLibraryNames);
checkPatches();
checkPluralRulesPolyfill();
checkFonts();
checkVersions();
