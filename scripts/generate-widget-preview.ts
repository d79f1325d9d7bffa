// Draws the image that Android's widget picker shows, from the widget's element tree in the
// preview. Usage: npx tsx scripts/generate-widget-preview.ts
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '@/dev/driver/chromium';
import { openApp } from '@/dev/driver/open-app';
import { startPreviewServer } from '@/dev/servers/exported-preview';

const OUTPUT_PATH = path.join(__dirname, '../assets/images/widget-preview.png');
const WIDGET_SELECTOR = '[aria-label="Medium widget"]';

/** Leaves the corners transparent. */
const ISOLATION_STYLE = `
  html, body { background: none !important; visibility: hidden; }
  ${WIDGET_SELECTOR} { visibility: visible; }
`;

async function generateWidgetPreview(): Promise<void> {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const app = await openApp(browser, server.url);
    await app.setPhoneState({ isAppActive: false });
    await app.page
      .locator(WIDGET_SELECTOR)
      .screenshot({ path: OUTPUT_PATH, omitBackground: true, style: ISOLATION_STYLE });
  } finally {
    await browser.close();
    await server.close();
  }
}

generateWidgetPreview().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
