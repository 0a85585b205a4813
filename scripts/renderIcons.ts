// Renders assets/icon.svg into the iOS and Android projects.
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {chromium} from '@playwright/test';

import {baseConfig} from '../e2e/support/baseConfig';

const PROJECT_ROOT = join(__dirname, '..');

const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const ROUNDED_CSS = 'svg {border-radius: 22%}';

// A launcher shows only the central 72 dp of an adaptive icon's 108 dp, and may mask that to a circle.
const ADAPTIVE_CSS = 'svg {scale: 0.58} .background {display: none}';

// A themed icon is drawn from its alpha channel, so only the ink stays opaque.
const MONOCHROME_CSS = `${ADAPTIVE_CSS} .ink {color: black; filter: url(#ink-only)} .cutout {fill: white}`;
const INK_ONLY_FILTER =
  '<svg style="position: absolute"><filter id="ink-only" color-interpolation-filters="sRGB"><feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  -1 0 0 1 0"/></filter></svg>';

const ANDROID_LAYERS = [
  {name: 'ic_launcher', sizeDp: 48, css: ROUNDED_CSS},
  {name: 'ic_launcher_foreground', sizeDp: 108, css: ADAPTIVE_CSS},
  {name: 'ic_launcher_monochrome', sizeDp: 108, css: MONOCHROME_CSS},
];

const IOS_ASSETS = 'ios/Phrasetrail/Images.xcassets';
const LAUNCH_LOGO_POINTS = 120;

const IMAGES = [
  // Xcode derives the other iOS sizes.
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    css: '',
  },
  {
    path: `${IOS_ASSETS}/AppIconDevelopment.appiconset/AppIcon.png`,
    size: 1024,
    css: '.background {fill: #ffe24c}',
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: LAUNCH_LOGO_POINTS * scale,
    css: ROUNDED_CSS,
  })),
  ...Object.entries(ANDROID_DENSITY_SCALES).flatMap(([density, scale]) =>
    ANDROID_LAYERS.map(({name, sizeDp, css}) => ({
      path: `android/app/src/main/res/mipmap-${density}/${name}.png`,
      size: sizeDp * scale,
      css,
    })),
  ),
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync(join(PROJECT_ROOT, 'assets/icon.svg'), 'utf8');
  const browser = await chromium.launch(baseConfig.use?.launchOptions);
  try {
    const page = await browser.newPage();
    for (const {path, size, css} of IMAGES) {
      await page.setViewportSize({width: size, height: size});
      await page.setContent(
        `<style>body {margin: 0} svg {display: block} ${css}</style>${INK_ONLY_FILTER}${svg}`,
      );
      await page.screenshot({
        path: join(PROJECT_ROOT, path),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
