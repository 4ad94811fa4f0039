// Renders the committed icons and the warning tone from their sources: npm run assets
import { readFile, writeFile } from 'node:fs/promises';
import { synthesizeWarningTone } from '../../src/features/navigate/speech/warningTone';
import { launchChromium } from '../stack/launchChromium';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/Spanwise/Images.xcassets';
const BRAND_BACKGROUND = '#000814';

const MAP_ICON_SIZES = { puck: 44, 'route-arrow': 12, destination: 40, 'height-sign': 44 };
const SCALE_SUFFIXES = ['', '@2x', '@3x'];
const ANDROID_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

interface ImageTarget {
  svgName: string;
  path: string;
  sizePx: number;
  /** The share of the image's width that the drawing takes. */
  coverage?: number;
  background?: string;
}

const launcherIcon = { svgName: 'mark', coverage: 0.72, background: BRAND_BACKGROUND };
const targets: ImageTarget[] = [
  ...Object.entries(MAP_ICON_SIZES).flatMap(([svgName, size]) =>
    SCALE_SUFFIXES.map((suffix, index) => ({
      svgName,
      path: `src/shared/assets/map/${svgName}${suffix}.png`,
      sizePx: size * (index + 1),
    })),
  ),
  ...Object.entries(ANDROID_ICON_SIZES).map(([density, sizePx]) => ({
    ...launcherIcon,
    path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    sizePx,
  })),
  {
    svgName: 'mark',
    path: `${ANDROID_RESOURCES}/drawable-nodpi/ic_launcher_foreground.png`,
    sizePx: 864,
    coverage: 0.46,
  },
  { ...launcherIcon, path: `${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`, sizePx: 1024 },
  { svgName: 'mark', path: `${IOS_IMAGES}/LaunchMark.imageset/LaunchMark@3x.png`, sizePx: 480 },
];

const browser = await launchChromium();
const page = await browser.newPage();
for (const { svgName, path, sizePx, coverage = 1, background = 'none' } of targets) {
  const svg = await readFile(`dev/assets/${svgName}.svg`, 'utf8');
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<body style="display: grid; margin: ${(sizePx * (1 - coverage)) / 2}px; background: ${background}">${svg}</body>`,
  );
  await page.screenshot({ path, omitBackground: background === 'none' });
}
await browser.close();
await writeFile(`${ANDROID_RESOURCES}/raw/warning_tone.wav`, synthesizeWarningTone());
