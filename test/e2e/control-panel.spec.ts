import { test as baseTest, type FrameLocator } from '@playwright/test';
import { collectPageErrors } from '@/dev/driver/open-app';
import { expect, getPreviewUrl } from './fixtures';

/** `phone` is the iframe beside the control panel, on a fresh install. */
const test = baseTest.extend<{ phone: FrameLocator }>({
  async phone({ page }, provideFixture) {
    const errors = collectPageErrors(page);
    await page.routeWebSocket(/./, () => {});
    await page.goto(getPreviewUrl());
    await provideFixture(page.frameLocator('iframe'));
    expect(errors).toEqual([]);
  },
});

test.use({ viewport: { width: 1280, height: 900 } });

test('the system prompt grants location', async ({ page, phone }) => {
  await phone.getByRole('button', { name: 'Continue' }).click();
  await phone.getByRole('button', { name: 'Allow While Using App' }).click();

  await expect(phone.getByText(/min walk/)).toBeVisible();
  await expect(page.getByLabel('Location', { exact: true }).locator(':checked')).toHaveText(
    'Allowed',
  );
});

test('a restart without a connection opens Map with the cached stations', async ({
  page,
  phone,
}) => {
  await page.getByLabel('Location', { exact: true }).selectOption('Allowed');
  await expect(phone.getByText(/min walk/)).toBeVisible();
  await phone.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('switch', { name: 'Online' }).click();
  await page.getByRole('button', { name: 'Restart' }).click();

  await expect(phone.getByText('You’re offline')).toBeVisible();
  await expect(phone.getByText(/min walk/)).toBeVisible();
});

test('holding the mouse button on the map opens Point Sheet', async ({ phone }) => {
  await expect(phone.getByTestId('map-marker').first()).toBeAttached();

  await phone.locator('canvas').click({ position: { x: 195, y: 330 }, delay: 1500 });

  await expect(phone.getByText('Free docks nearby')).toBeVisible();
});
