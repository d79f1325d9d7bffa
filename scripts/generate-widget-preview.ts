// Draws the image that Android's widget picker shows, from the widget's element tree in the
// preview. Usage: npm run assets:widget
import path from 'node:path';
import type { Browser } from '@playwright/test';
import { openApp } from '@/dev/driver/open-app';
import { runWithPreview } from '@/dev/driver/run-with-preview';

const OUTPUT_PATH = path.join(__dirname, '../assets/images/widget-preview.png');
const WIDGET_SELECTOR = '[aria-label="Medium widget"]';

/** Leaves the corners transparent. */
const ISOLATION_STYLE = `
  html, body { background: none !important; visibility: hidden; }
  ${WIDGET_SELECTOR} { visibility: visible; }
`;

async function generateWidgetPreview(browser: Browser, url: string): Promise<void> {
  const app = await openApp(browser, url);
  await app.setPhoneState({ isAppActive: false });
  await app.page
    .locator(WIDGET_SELECTOR)
    .screenshot({ path: OUTPUT_PATH, omitBackground: true, style: ISOLATION_STYLE });
}

runWithPreview(generateWidgetPreview).catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
