import type { Browser, Page } from '@playwright/test';
import {
  SNAPSHOT_STORAGE_KEY,
  type PreviewSettings,
  type PreviewSnapshot,
} from '@/dev/preview/preview-snapshot';
import type { PhoneState } from '@/dev/stand-ins/phone-state';
import type { Language } from '@/lib/i18n/languages';
import { createTranslator } from '@/lib/i18n/translator';
import { createAppDriver, type AppDriver } from './app-driver';

const LOAD_TIMEOUT_MS = 180_000;
const MAX_BUNDLE_ERROR_LENGTH = 1000;
const ACTION_TIMEOUT_MS = 20_000;
/** Every run starts at the same time of day, so that screenshots are comparable. */
const START_TIME = new Date(2027, 0, 11, 9, 41).getTime();

export interface AppOptions extends Partial<PreviewSettings> {
  /** Overrides the defaults of the stand-in phone, which has granted every permission. */
  phone?: Partial<PhoneState>;
  /** Raw storage contents. `encodeRecord` builds a value. */
  storageItems?: Record<string, string>;
  language?: Language;
  colorScheme?: 'light' | 'dark';
  size?: { width: number; height: number };
}

function buildSnapshot(options: AppOptions): PreviewSnapshot {
  const { phone, storageItems = {}, language = 'en', colorScheme, size, ...settings } = options;
  const locale = { usesImperialUnits: false, uses24HourClock: true, ...phone?.locale };
  return {
    settings: { showsPrompts: false, ...settings },
    phoneState: { ...phone, locale: { ...locale, languageTags: [language] } },
    storageItems,
    clockOffsetMs: START_TIME - Date.now(),
  };
}

/** Returns a list that collects the page's uncaught errors and console errors. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // The browser logs each response that the feed's "failing" fault produces.
    const isFeedFault = message.location().url.includes('fault=');
    if (message.type() === 'error' && !isFeedFault) errors.push(message.text());
  });
  page.on('response', async (response) => {
    // Metro describes a bundling error in the body of its response.
    if (response.request().resourceType() !== 'script' || response.ok()) return;
    const body = await fetch(response.url()).then((retry) => retry.text());
    errors.push(body.slice(0, MAX_BUNDLE_ERROR_LENGTH));
  });
  return errors;
}

/** Opens the preview at `url` on a new phone with touch input, and waits for the first screen. */
export async function openApp(
  browser: Browser,
  url: string,
  options: AppOptions = {},
): Promise<AppDriver> {
  const context = await browser.newContext({
    viewport: options.size ?? { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    colorScheme: options.colorScheme ?? 'light',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Leaves Metro's sockets unconnected, so that a source edit cannot reload the page.
  await context.routeWebSocket(/./, () => {});
  await context.addInitScript(
    ({ key, text }) => sessionStorage.getItem(key) ?? sessionStorage.setItem(key, text),
    { key: SNAPSHOT_STORAGE_KEY, text: JSON.stringify(buildSnapshot(options)) },
  );
  const page = await context.newPage();
  const errors = collectPageErrors(page);

  try {
    await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
    await page.locator('.status-bar').waitFor();
  } catch (cause) {
    await context.close();
    throw new Error(`The preview at ${url} did not load:\n${errors.join('\n')}`, { cause });
  }
  const app = await createAppDriver(page, createTranslator(options.language ?? 'en'), errors);
  await app.waitForIdle();
  return app;
}
