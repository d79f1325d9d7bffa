import { chromium, type Browser } from '@playwright/test';
import { startPreviewServer } from '@/dev/servers/exported-preview';
import { getLaunchOptions } from './chromium';

/** Runs `operation` with Chromium and the URL of the served preview, then closes both. */
export async function runWithPreview(
  operation: (browser: Browser, url: string) => Promise<void>,
): Promise<void> {
  // A missing browser has to fail before the export, which is slow.
  const launchOptions = getLaunchOptions();
  const server = await startPreviewServer();
  const browser = await chromium.launch(launchOptions);
  try {
    await operation(browser, server.url);
  } finally {
    await browser.close();
    await server.close();
  }
}
