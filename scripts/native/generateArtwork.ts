// Renders the app icons, launch images and extension plants from assets/plants.
import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../../e2e/harness/findChromium';

interface Artwork {
  path: string;
  pixelSize: number;
  /** The plant's height as a fraction of `pixelSize`. */
  plantScale: number;
  /** CSS declarations for the canvas; it is transparent by default. */
  canvasStyle?: string;
  /** A CSS filter for the plant. */
  plantFilter?: string;
}

const PLANTS_DIRECTORY = 'assets/plants';
const ICON_PLANT = 'sunflower-1-healthy.svg';
/** A square around the icon's plant, in the coordinates of its SVG. */
const ICON_VIEW_BOX = '19 54.5 82 82';
const ICON_BACKGROUND = 'background: linear-gradient(#ECFDF5, #A7F3D0);';
const WHITE_SILHOUETTE = 'brightness(0) invert(1)';
const IOS_IMAGES = 'ios/Tendril/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

function listIosArtwork(): Artwork[] {
  const icon = { pixelSize: 1024, plantScale: 0.76 };
  const iconPath = `${IOS_IMAGES}/AppIcon.appiconset/AppIcon`;
  return [
    { ...icon, path: `${iconPath}.png`, canvasStyle: ICON_BACKGROUND },
    { ...icon, path: `${iconPath}-dark.png` },
    {
      ...icon,
      path: `${iconPath}-tinted.png`,
      canvasStyle: 'background: black;',
      plantFilter: 'grayscale(1) brightness(1.3)',
    },
    ...[2, 3].map((scale) => ({
      path: `${IOS_IMAGES}/LaunchPlant.imageset/LaunchPlant@${scale}x.png`,
      pixelSize: 160 * scale,
      plantScale: 1,
    })),
  ];
}

function listAndroidArtwork(): Artwork[] {
  return Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => {
    const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
    // An adaptive icon is 108 dp wide, and a launcher may mask all but its central 66 dp.
    const adaptiveLayer = { pixelSize: 108 * scale, plantScale: 0.5 };
    return [
      {
        path: `${mipmaps}/ic_launcher.png`,
        pixelSize: 48 * scale,
        plantScale: 0.72,
        canvasStyle: `${ICON_BACKGROUND} border-radius: 50%;`,
      },
      { ...adaptiveLayer, path: `${mipmaps}/ic_launcher_foreground.png` },
      {
        ...adaptiveLayer,
        path: `${mipmaps}/ic_launcher_monochrome.png`,
        plantFilter: WHITE_SILHOUETTE,
      },
      {
        path: `${drawables}/ic_notification.png`,
        pixelSize: 24 * scale,
        plantScale: 0.95,
        plantFilter: WHITE_SILHOUETTE,
      },
      { path: `${drawables}/launch_plant.png`, pixelSize: 288 * scale, plantScale: 0.52 },
    ];
  });
}

function buildPage({ plantScale, canvasStyle = '', plantFilter = 'none' }: Artwork): string {
  const plant = readFileSync(join(PLANTS_DIRECTORY, ICON_PLANT), 'utf8').replace(
    /viewBox="[^"]*"/,
    `viewBox="${ICON_VIEW_BOX}"`,
  );
  return `<!doctype html>
    <style>
      body { margin: 0; }
      main { display: grid; place-items: center; height: 100vh; ${canvasStyle} }
      svg { width: ${plantScale * 100}vw; height: ${plantScale * 100}vh; filter: ${plantFilter}; }
      svg > ellipse:first-child { display: none; /* The ground shadow. */ }
    </style>
    <main>${plant}</main>`;
}

async function renderArtwork(artworkList: Artwork[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const artwork of artworkList) {
    mkdirSync(dirname(artwork.path), { recursive: true });
    await page.setViewportSize({ width: artwork.pixelSize, height: artwork.pixelSize });
    await page.setContent(buildPage(artwork));
    await page.screenshot({ path: artwork.path, omitBackground: true });
  }
  await browser.close();
}

function copyPlantsToAssetCatalog(): void {
  for (const filename of readdirSync(PLANTS_DIRECTORY)) {
    const imageSet = `ios/Shared/Plants.xcassets/${basename(filename, '.svg')}.imageset`;
    const contents = {
      images: [{ filename, idiom: 'universal' }],
      info: { author: 'xcode', version: 1 },
      properties: { 'preserves-vector-representation': true },
    };
    mkdirSync(imageSet, { recursive: true });
    copyFileSync(join(PLANTS_DIRECTORY, filename), join(imageSet, filename));
    writeFileSync(join(imageSet, 'Contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
  }
}

copyPlantsToAssetCatalog();
void renderArtwork([...listIosArtwork(), ...listAndroidArtwork()]);
