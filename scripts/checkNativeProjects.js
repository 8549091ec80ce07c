// Checks the parts of the Android and iOS builds that need neither platform's SDK.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies, version} = require('../package.json');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const CODEGEN_DIRECTORY = 'build/codegen';
const PLATFORMS = ['android', 'ios'];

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
  const pdfModulePath =
    'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt';
  assert.ok(
    !/Log\..*\$(options|htmlString)/.test(readText(pdfModulePath)),
    `${pdfModulePath} logs the report's HTML.`,
  );
  console.log('Both library patches are in effect.');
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
checkFonts();
checkVersions();
