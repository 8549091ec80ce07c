// Renders every launcher, notification and launch image from assets/icon/icon.svg.
const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const playwrightConfig = require('../playwright.config');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Sijil/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

const TRANSPARENT_CSS = '#background {display: none}';
const SILHOUETTE_CSS = `${TRANSPARENT_CSS}
  #mark {mask: url(#rowCutout); filter: brightness(0) invert(1)}`;
const ROUNDED_CSS = 'svg {border-radius: 22.5%}';

// size is the image's side and padding its transparent margin, in points.
// cropSize is the side of the centred square of the 108-unit SVG that it shows.
const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    size: 48,
    padding: 2,
    cropSize: 72,
    css: ROUNDED_CSS,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_round',
    size: 48,
    padding: 2,
    cropSize: 72,
    css: 'svg {border-radius: 50%}',
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    size: 108,
    cropSize: 108,
    css: TRANSPARENT_CSS,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    size: 108,
    cropSize: 108,
    css: SILHOUETTE_CSS,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    size: 24,
    cropSize: 54,
    css: SILHOUETTE_CSS,
  },
  {
    type: 'drawable',
    name: 'launch_logo',
    size: 288,
    padding: 88,
    cropSize: 72,
    css: ROUNDED_CSS,
  },
];

function listImages() {
  const androidImages = ANDROID_IMAGES.flatMap(image =>
    Object.entries(ANDROID_SCALES).map(([density, scale]) => ({
      ...image,
      scale,
      outputPath: `${ANDROID_RESOURCES}/${image.type}-${density}/${image.name}.png`,
    })),
  );
  const iosLaunchImages = IOS_SCALES.map(scale => ({
    size: 112,
    cropSize: 72,
    css: ROUNDED_CSS,
    scale,
    outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
  }));
  // Xcode derives the other sizes. The App Store rejects an alpha channel.
  const iosAppIcon = {
    size: 1024,
    cropSize: 72,
    isOpaque: true,
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  };
  return [...androidImages, ...iosLaunchImages, iosAppIcon];
}

async function renderImage(page, svg, image) {
  const {size, cropSize, padding = 0, scale = 1, css = ''} = image;
  const cropOffset = (108 - cropSize) / 2;
  const viewBox = `${cropOffset} ${cropOffset} ${cropSize} ${cropSize}`;
  await page.setViewportSize({width: size * scale, height: size * scale});
  await page.setContent(`<!doctype html>
    <style>body {margin: ${padding * scale}px} svg {display: block} ${css}</style>
    ${svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`)}`);
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, image.outputPath),
    omitBackground: !image.isOpaque,
  });
}

async function generateIcons() {
  const svgPath = path.join(PROJECT_DIRECTORY, 'assets/icon/icon.svg');
  const svg = fs.readFileSync(svgPath, 'utf8');
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  try {
    const page = await browser.newPage();
    for (const image of listImages()) {
      await renderImage(page, svg, image);
      console.log(image.outputPath);
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
