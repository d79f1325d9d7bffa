import { listProbedSchemes } from '@/lib/directions/directions';
import { buildDirectionsUrl } from '@/lib/directions/directions-links';
import { updateSettings, type Settings } from '@/lib/settings/settings';
import { createTestPhone, launchApp, type TestPhoneOptions } from '@/test/support/test-phone';

const DESTINATION = { lat: 41.39, lon: -2.17, label: 'Work' };

describe('buildDirectionsUrl', () => {
  it.each([
    [
      'apple',
      'cycling',
      '18.4',
      'https://maps.apple.com/directions?destination=41.390000,-2.170000&mode=cycling',
    ],
    [
      'apple',
      'walking',
      '26.0',
      'https://maps.apple.com/directions?destination=41.390000,-2.170000&mode=walking',
    ],
    ['apple', 'cycling', '18.3.2', 'https://maps.apple.com/?daddr=41.390000,-2.170000&dirflg=w'],
    [
      'google',
      'cycling',
      '35',
      'https://www.google.com/maps/dir/?api=1&destination=41.390000%2C-2.170000&travelmode=bicycling',
    ],
    [
      'google',
      'walking',
      '35',
      'https://www.google.com/maps/dir/?api=1&destination=41.390000%2C-2.170000&travelmode=walking',
    ],
    [
      'citymapper',
      'cycling',
      '35',
      'citymapper://directions?endcoord=41.390000,-2.170000&endname=Work',
    ],
    ['other', 'cycling', '35', 'geo:0,0?q=41.390000,-2.170000(Work)'],
  ] as const)('links to %s for %s on OS version %s', (app, mode, osVersion, url) => {
    expect(buildDirectionsUrl(app, DESTINATION, mode, osVersion)).toBe(url);
  });

  it.each([
    ['A (B) &q=#1', 'A%20%28B%29%20%26q%3D%231'],
    ['🚲\ud83d', '%F0%9F%9A%B2'],
  ])('keeps the label %j as text', (label, encodedLabel) => {
    expect(buildDirectionsUrl('other', { ...DESTINATION, label }, 'walking', '35')).toBe(
      `geo:0,0?q=41.390000,-2.170000(${encodedLabel})`,
    );
  });
});

describe('the default app', () => {
  it.each<[Settings['navApp'], TestPhoneOptions, string]>([
    ['system', { os: 'ios' }, 'https://maps.apple.com/'],
    ['google', { os: 'ios' }, 'https://www.google.com/'],
    ['citymapper', { os: 'ios', installedSchemes: ['citymapper'] }, 'citymapper://'],
    ['citymapper', { os: 'ios', installedSchemes: [] }, 'https://maps.apple.com/'],
    ['system', { os: 'android' }, 'https://www.google.com/'],
    ['other', { os: 'android' }, 'geo:'],
    ['google', { os: 'android', installedSchemes: ['geo'] }, 'geo:'],
    ['system', { os: 'android', installedSchemes: [] }, 'https://www.google.com/'],
  ])('for the setting %s on %j opens %s', async (navApp, phoneOptions, urlPrefix) => {
    const phone = createTestPhone(phoneOptions);
    const { settings, directions } = await launchApp(phone);
    updateSettings(settings, { navApp });
    await directions.openDirections(DESTINATION, 'cycling');
    expect(phone.state.getState().openedUrls).toEqual([expect.stringContaining(urlPrefix)]);
  });
});

it('falls back to HTTPS when no app handles a geo: link', async () => {
  const phone = createTestPhone({ os: 'android', installedSchemes: [] });
  const { directions } = await launchApp(phone);
  await directions.openDirections(DESTINATION, 'walking', 'other');
  expect(phone.state.getState().openedUrls).toEqual([
    expect.stringContaining('https://www.google.com/'),
  ]);
});

it('counts an app as missing when the query is rejected', async () => {
  const { directions, services } = await launchApp(createTestPhone({ os: 'ios' }));
  jest.spyOn(services.externalApps, 'canOpenUrl').mockRejectedValue(new Error('Undeclared scheme'));
  expect(await directions.listInstalledApps()).toEqual(['apple']);
});

it('lists the schemes that each OS has to declare', () => {
  expect(listProbedSchemes('ios')).toEqual(['comgooglemaps', 'citymapper']);
  expect(listProbedSchemes('android')).toEqual(['google.navigation', 'citymapper', 'geo']);
});
