import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { PALETTES } from '@/constants/theme';
import { getLaunchOptions } from '@/dev/driver/chromium';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');

interface ImageDefinition {
  name: string;
  artwork: 'mark' | 'dock-bell' | 'arrow' | 'pin';
  sizePx: number;
  /** The artwork's share of the image width. */
  scale: number;
  color: string;
  /** A CSS background. The image is transparent without one. */
  background?: string;
}

const { light, dark } = PALETTES;
const WHITE = light.surface;
const BRAND_GRADIENT = `linear-gradient(color-mix(in oklab, ${light.brand} 78%, ${dark.brand}), ${light.brand} 75%)`;

/** Android masks an adaptive icon to at least the central 66 of its 108 dp. */
const ADAPTIVE_ICON_SCALE = 0.5;

const APP_ICON = { artwork: 'mark', sizePx: 1024, scale: 0.78 } as const;
const SHORTCUT_ICON = { sizePx: 432, scale: 0.38, color: light.brand } as const;

const IMAGES: ImageDefinition[] = [
  { ...APP_ICON, name: 'icon', color: WHITE, background: BRAND_GRADIENT },
  { ...APP_ICON, name: 'icon-small', sizePx: 192, color: WHITE, background: BRAND_GRADIENT },
  { ...APP_ICON, name: 'icon-dark', color: dark.brand },
  { ...APP_ICON, name: 'icon-tinted', color: WHITE, background: dark.scrim },
  // Also the monochrome layer, of which Android uses only the alpha channel.
  { ...APP_ICON, name: 'icon-foreground', scale: ADAPTIVE_ICON_SCALE, color: WHITE },
  { ...APP_ICON, name: 'splash-light', scale: 1, color: light.brand },
  { ...APP_ICON, name: 'splash-dark', scale: 1, color: dark.brand },
  { name: 'notification', artwork: 'dock-bell', sizePx: 96, scale: 1, color: WHITE },
  { ...SHORTCUT_ICON, name: 'shortcut-nearest', artwork: 'arrow' },
  { ...SHORTCUT_ICON, name: 'shortcut-address', artwork: 'pin' },
  { ...SHORTCUT_ICON, name: 'shortcut-alert', artwork: 'dock-bell' },
];

async function buildPage(image: ImageDefinition): Promise<string> {
  const svg = await readFile(`${ASSETS_DIRECTORY}/artwork/${image.artwork}.svg`, 'utf8');
  return `<!doctype html>
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; }
      body { color: ${image.color}; background: ${image.background ?? 'none'}; }
      svg { width: ${image.scale * 100}vw; }
    </style>${svg}`;
}

/** Renders assets/artwork/ into the PNG files in assets/images/. */
async function generateAssets(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
      await page.setContent(await buildPage(image));
      const outputPath = `${ASSETS_DIRECTORY}/images/${image.name}.png`;
      await page.screenshot({ path: outputPath, omitBackground: !image.background });
      console.log(path.relative(process.cwd(), outputPath));
    }
  } finally {
    await browser.close();
  }
}

void generateAssets();
