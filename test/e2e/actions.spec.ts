import { buildAddressLink } from '@/lib/actions/action-links';
import { expect, test } from './fixtures';

test('a misheard label leads to a watch on the address that the rider picks', async ({
  openApp,
}) => {
  const app = await openApp();
  await app.evaluateStores(({ savedAddresses }) =>
    savedAddresses.addAddress({ lat: 41.3985, lon: 2.1862 }, null, 'Work'),
  );

  await app.openLink(buildAddressLink('startWatch', 'Walk'));
  await app.tap(/^Alert at Work/);

  await expect(app.page.getByText('Watching docks at Work')).toBeVisible();
});

test('a link from a cold start opens List over Map', async ({ openApp }) => {
  const app = await openApp();
  await app.evaluateStores(({ savedAddresses }) =>
    savedAddresses.addAddress({ lat: 41.3985, lon: 2.1862 }, null, 'Work'),
  );

  await app.evaluatePreview(
    ({ phone }, link) => {
      phone.killProcess();
      phone.actions.openLink(link);
    },
    buildAddressLink('showStationsNear', 'Work'),
  );
  await app.restartApp();
  await expect(app.page.getByRole('heading', { name: /Work/ })).toBeVisible();

  await app.tap('Back');
  await expect(app.getControl('List')).toBeVisible();
});
