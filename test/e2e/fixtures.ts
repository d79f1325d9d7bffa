import { test as baseTest, expect } from '@playwright/test';
import type { AppDriver } from '@/dev/driver/app-driver';
import { openApp, type AppOptions } from '@/dev/driver/open-app';

export { expect };

export const getPreviewUrl = () => process.env.PREVIEW_URL!;

/** `openApp` launches the app on a new phone. A console error or uncaught error fails the test. */
export const test = baseTest.extend<{ openApp: (options?: AppOptions) => Promise<AppDriver> }>({
  async openApp({ browser }, provideFixture) {
    const apps: AppDriver[] = [];
    await provideFixture(async (options) => {
      const app = await openApp(browser, getPreviewUrl(), options);
      apps.push(app);
      return app;
    });
    await Promise.all(apps.map((app) => app.close()));
    expect(apps.flatMap((app) => app.errors)).toEqual([]);
  },
});
